import type { Purpose } from '@cashflow/core/purposes/purposes';
import { wordSet } from '../../src/features/merchants/recognition/words';

/** OpenStreetMap's kinds of place. A shop that is not listed is `shopping`, and any other kind is left out. */
const KINDS: Partial<Record<Purpose, string>> = {
  groceries: `supermarket convenience wholesale frozen_food greengrocer butcher dairy deli seafood cheese health_food
    kiosk general nuts spices confectionery chocolate coffee tea`,
  bakery: 'bakery pastry',
  alcohol: 'alcohol wine beverages',
  restaurant: 'restaurant',
  takeaway: 'fast_food',
  cafe: 'cafe ice_cream',
  bar: 'pub bar',
  public_transport: 'bicycle_rental bus train subway tram light_rail ferry',
  car: 'car car_repair car_parts tyres car_wash vehicle_inspection motorcycle motorcycle_repair car_sharing',
  fuel: 'fuel charging_station services',
  parking: 'parking toll_gantry toll_booth',
  travel: 'travel_agency bureau_de_change',
  lodging: 'hotel motel hostel caravan_site',
  car_hire: 'car_rental',
  clothes: 'clothes shoes fashion_accessories bag leather tailor',
  electronics: 'electronics computer hifi camera appliance mobile_phone_accessories electronics_repair',
  home: `furniture bed houseware interior_decoration kitchen household_linen carpet curtain window_blind lighting
    candles`,
  housing: 'dry_cleaning laundry storage_rental',
  repairs: `doityourself hardware trade paint tiles flooring garden_centre bathroom_furnishing tool_hire electrical
    locksmith pest_control plumber`,
  books: 'books',
  gifts: 'gift florist',
  pets: 'pet animal_boarding',
  vet: 'veterinary',
  toys: 'toys baby_goods',
  childcare: 'childcare kindergarten',
  education: 'language_school music_school driving_school prep_school',
  rent: 'estate_agent',
  mortgage: 'mortgage',
  energy: 'energy_supplier substation gas',
  water: 'water_utility water_works',
  phone: 'telecommunication mobile_phone',
  insurance: 'insurance',
  loan: 'money_lender',
  pharmacy: 'pharmacy medical_supply nutrition_supplements herbalist',
  doctor: 'dentist doctors clinic optician hearing_aids laboratory sample_collection physiotherapist',
  personal_care: 'chemist cosmetics perfumery hairdresser hairdresser_supply beauty massage',
  fitness: 'fitness_centre sports_centre',
  entertainment: `cinema theme_park bowling_alley trampoline_park amusement_arcade escape_game indoor_play
    miniature_golf karaoke_box ticket`,
  games: 'video_games games',
  gambling: 'bookmaker lottery casino gambling adult_gaming_centre',
  supplies: 'stationery copyshop printer_ink',
  postage: 'post_office',
  workspace: 'coworking',
  services: 'tax_advisor lawyer',
  broker: 'financial_advisor',
  own_account: 'bank',
};

/** Their names stand in the texts of other businesses. */
const NOT_SELLERS = wordSet('mall outpost');

const PURPOSE_OF = new Map(
  (Object.entries(KINDS) as [Purpose, string][]).flatMap(([purpose, kinds]) =>
    [...wordSet(kinds)].map((kind) => [kind, purpose] as const),
  ),
);

/** `tag` is a key and a value, such as `shop/bakery`. */
export function purposeOfTag(tag: string): Purpose | undefined {
  const [key, kind = ''] = tag.split('/');
  return PURPOSE_OF.get(kind) ?? (key === 'shop' && !NOT_SELLERS.has(kind) ? 'shopping' : undefined);
}
