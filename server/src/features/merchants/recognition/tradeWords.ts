import type { Purpose } from '@cashflow/core/purposes/purposes';

// Words in a shop's name that say what it sells, without case or accents, in the form that `lexicon.ts` reads.
// A plural in -s needs no entry. These also tell a chain from its namesakes; the words that only give an unknown
// shop its category are in `catalogue/trade-words.csv`.

type Lexicon = Partial<Record<Purpose, string>>;

export const TRADE_WORDS: Lexicon = {
  groceries: `grocer- -grocery supermar- -supermarket super_market minimar- mini_mart mini_market food_mart
    foodmart food_market food_store foodstore food_center food_centre food_city food_hall food_and_wine
    food_wine food_coop convenienc- butcher- butchery fishmonger greengrocer- farm_shop farmers_market
    fruit_market fresh_market asian_market meat_market corner_shop corner_store general_store newsagent-
    cash_carry cash_and_carry lebensmittel- -metzgerei metzger- -fleischerei frischemarkt
    verbrauchermarkt biomarkt bioladen hofladen naturkost feinkost spatkauf spati superette epicerie
    boucherie charcuterie fromagerie poissonnerie primeur alimentation depanneur supermerc- hipermerc-
    minimerc- mercadinho mercearia hortifruti- sacolao acougue atacad- fruteria carniceria pescaderia
    alimentacion abarrotes verduleria alimentari macelleria ortofrutta salumeria slagerij kaashandel
    avondwinkel toko spozyw- delikates- warzyw- miesny potraviny livs dagligvare- provisions foodland
    foodmarket foodworks hypermarket yperagora masarnia frigorifico alimentos butchers meat_co
    food_basket super_store news_food food_news asian_food con_store orchard groc`,
  bakery: `bakery bakeries bakers bakehouse bake_house bakeshop bake_shop patisser- pastry pastries cakes
    cupcake -backerei backerei- backer -backer backhaus backstube backshop backwaren konditor- boulang-
    fournil panaderia pasteleria padaria panificad- paes confeitaria panifici- panetteria pasticceri-
    bakkerij bakker piekarni- cukierni- pekarna pekarstvi bageri -bageri bakeri leipomo bread breads
    bakes baking croissant- boulange sourdough confection- -cukiernia piekarz bakerne -bakerne pasteis`,
  alcohol: `liquor- off_licence off_license bottle_shop bottleshop bottlemart cellars wines wine_shop wine_store
    wine_spirits wine_and_spirits spirits beer_store winery vineyard distillery abc_store getranke- weinhandl-
    weingut caviste vinoteca adega bebidas enoteca slijterij alkohole monopolowy`,
  restaurant: `restaur- -restaurant ristora- restoran- resto bistro- brasserie trattoria osteria taverna steakhouse
    steak_house steak grill- -grill diner eatery eats dining cuisine buffet sushi- -sushi ramen pho udon
    noodle- dumpling- dim_sum yum_cha hotpot hot_pot izakaya teriyaki yakitori hibachi bento poke
    tandoori curry balti masala biryani thai bbq barbecue barbeque bar_b_q smokehouse seafood oyster
    cantina taqueri- tapas cucina cocina kitchen pancake- waffle- creperie crepe brunch breakfast
    carvery chophouse pasta dosa dhaba wok gaststat- gasthaus gasthof wirtshaus ratskeller auberge meson
    asador marisqueria parrill- churrasc- rodizio espetinho comida gastronom- eetcafe eethuis
    pannenkoek- karczma pierogarnia bar_mleczny ravintola resta rstrnt gril malatang tonkatsu katsu
    teppanyaki yakiniku korean_bbq bibimbap laksa satay mezze meze kabob- tavola roti tiffin
    nasi hanburg- espeto steakhaus pizzahaus chinarestaurant ouzeri dining_room supper soup bistrot`,
  takeaway: `takeaway take_away takeout take_out fast_food pizz- -pizza burger- -burger hamburger hamburgue-
    kebab- -kebab kebap- doner- -doner shawarma falafel gyro souvlaki taco burrito- chicken wings fried
    fries chippy chip_shop fish_bar fish_chips fish_and_chips sandwich- subs hot_dog hotdog deli
    delicatessen salad snack- food_truck food_court foodcourt catering caterer canteen cafeteria vending
    banh_mi empanada- poutine imbiss- -imbiss kantine mensa -mensa currywurst friterie traiteur
    lanchonete lanches pastelaria pastel salgad- esfiha marmit- rosticceria piadin- paninoteca snackbar
    cafetaria frituur friet- broodje- horeca- zapiekank- shwarma gozleme pide sausage pretzel bratwurst
    baguette wraps nachos tamale- pupus- cheesesteak hoagie panini pies piri_piri peri_peri fry_bar
    kebabs nasi_lemak cocacola coca_cola refreshments concession- tuck_shop refectory calzone burito
    temak- smokehaus`,
  cafe: `cafe -cafe caffe caffetteria coffee- -coffee espresso roaster- roastery roasting tearoom tea_room
    tea_house teahouse bubble_tea milk_tea boba matcha juice juicery smoothie- donut doughnut bagel-
    gelat- ice_cream icecream creamery yogurt froyo dessert churro acai kaffee- -kaffee rosterei eiscafe
    eisdiele salon_de_the glacier_artisan heladeria churreria sorvet- koffie- ijssalon lunchroom
    kawiarni- lodziarni- lody kavarna kahvila coff cof cafecito cappuccino macchiato latte barista
    beanery teashop tea_shop gelato frozen_yogurt custard milkshake shakes sweet_shop cafetaria kaffe
    kafe froyo-`,
  bar: `pub -pub tavern taphouse tap_house taproom tap_room alehouse ale_house brewery brewing brewpub
    brewhouse brew_co saloon cocktail- wine_bar sports_bar nightclub night_club beer_garden beer_hall
    public_house arms kneipe biergarten brauhaus brauerei cerveceria taberna cervejaria boteco choperia
    birreria brouwerij proeflokaal piwiarnia pivnice hospoda beerworks taphaus cidery speakeasy
    social_club working_mens students_union student_union botequim`,
  public_transport: `railway- railroad rail trains transit buses busline bus_line coaches ferry ferries tram tramway
    metrolink ticket_machine selfserve_ticket self_serve_ticket verkehrsbetrieb- verkehrsverbund-
    verkehrsges- -verkehr fahrkarte- fahrschein- deutschlandticket -bahn autobus- rodoviari- viacao
    bilhete_unico trasporti chipkaart biletomat- bilet komunikacj- koleje dopravni metro_de metro_lisboa
    metropolitano`,
  taxi: 'taxi- -taxi cab cabs minicab yellow_cab radio_cars private_hire limo limousine rideshare vtc',
  car: `car_wash carwash auto_wash autowash auto_repair auto_parts auto_service auto_body auto_care
    auto_center auto_centre automotive autos motors tire tyre lube oil_change towing smog muffler
    mot_centre mechanic autohaus -werkstatt waschstrasse waschanlage waschpark reifen- kfz carrosserie
    controle_technique pneu taller talleres neumatico- autolavado lava_rapido lava_jato autopecas
    auto_pecas mecanica autofficina autolavaggio gommista autobedrijf wasstraat myjnia wulkaniz-
    autoteile`,
  fuel: `petrol petroleum petro fuel gas_station gas_bar service_station service_stn filling_station sstn
    fstn truck_stop travel_plaza travel_center ev_charging tankstelle -tankstelle tankcenter autohof
    carburant- station_service gasolinera estacion_de_servicio posto autoposto combustive- tankstation
    paliw stacja_paliw benzina bensin s_stn f_stn s_station`,
  parking: `parking- -parking car_park carpark parkade park_meter meters toll tollway tollroad turnpike e_toll
    parkhaus parkgarage tiefgarage parkplatz parkschein- parkgebuhr- maut peage autoroute- stationnement
    horodateur aparcamiento- parquimetro peaje autopista- estacionam- pedagio parcheggi- autostrad-
    pedaggio parkeer- parkeren parkomat- parkowanie parkovani parkering- parkometr- park_lot parking_lot
    pay_and_display pay_display mautstelle mautgebuhr`,
  flights: 'airline- -airlines airways -airways air_lines airfare inflight linhas_aereas lineas_aereas',
  travel:
    'tours cruise holidays vacations duty_free dutyfree reiseburo -reisen voyages viajes viagens turismo',
  lodging: `motel hostel- -hostel backpacker guesthouse guest_house bed_and_breakfast campground campsite
    camping- caravan_park holiday_park rv_park suites jugendherberge ferienwohnung gite hostal albergue
    pousada albergo agriturismo nocleg- pensjonat motor_hotel motor_inn`,
  car_hire: 'rent_a_car rentacar car_rental car_hire van_hire autovermietung autonoleggio autoverhuur',
  shopping: `department_store dollar_store discount_store variety thrift souvenir- jewel- antique tobacco-
    smoke_shop vape- sporting_goods sports_shop outfitters cycles bicycle- bike_shop craft_store fabrics
    hobbies art_supply kaufhaus juwelier fahrrad- tabak- bijouterie tabac estanco bazar joyeria
    tabacaria tabacch- gioielleria fietsen shopping_centre shopping_center`,
  clothes: `clothing clothes clothier apparel fashion- menswear womenswear footwear shoe boutique lingerie bridal
    tailor alterations modehaus schuh- bekleidung vetement chaussure zapateria calzado moda roupa calcado confeccoes
    abbigliamento calzature kleding schoenen odziez- obuwie`,
  electronics: 'electronic_store electronics computer phone_repair camera elektronik informatica eletronic-',
  home: `furniture furnishing homeware mattress bedding carpet interiors appliance mobel- -mobel einrichtung- meuble mueble
    moveis arredament- meubel- meble`,
  housing: `laundry laundr- launder- dry_clean dry_cleaner dry_cleaning drycleaner cleaners waschsalon
    textilreinigung pressing laverie lavanderia tintoreria stomerij wasserette pralnia`,
  repairs: `hardware lumber timber diy plumb- roofing locksmith electrician hvac handyman landscap- lawn pest_control
    garden_centre garden_center builders_merchant building_supplies paints baumarkt -baumarkt baustoff- gartencenter
    gartnerei schornsteinfeger sanitar bricolage quincaillerie jardinerie ferreteria ferragens material_de_construcao
    ferramenta bouwmarkt tuincentrum budowlan-`,
  books: `books bookshop bookstore bookseller book_shop book_store comics buchhandl- bucher librairie libreria
    livraria boekhandel ksiegarni- knihkupectvi bokhandel antiquariat`,
  gifts: `florist- flower floral gift gift_shop blumen- fleuriste fleurs floristeria floricultura flores fioraio
    bloemen- bloemist kwiaciarni- kvetin- blomster-`,
  pets: `pet pet_shop petshop pet_food kennel cattery dog_grooming aquatics tierbedarf zoohandl- animalerie mascota
    racoes dierenwinkel zoologiczny`,
  vet: `vet veterin- animal_hospital animal_clinic pet_hospital pet_clinic tierarzt- tierklinik dierenarts-
    dierenkliniek weteryn-`,
  toys: 'toy toyshop spielwaren jouet jugueteria brinquedo giocattoli speelgoed zabawki',
  childcare: `childcare child_care daycare day_care day_nursery preschool pre_school montessori kindergarten kita
    kindertages- creche guarderia asilo kinderopvang przedszkol- zlobek -kindergarten barnehage`,
  education: `tuition tutor- driving_school school_fees student_fees fahrschule musikschule volkshochschule
    semesterbeitrag auto_ecole autoescuela autoescola faculdade rijschool collegegeld czesne
    university_fees`,
  rent: `lettings letting_agent property_management property_mgmt apartments housing_association landlord
    hausverwaltung wohnungsbau- wohnungsgen- wohnungsges- wohnbau imobiliaria condominio woningstichting
    woonstichting woningcorporatie mieszkaniow- immobilien-`,
  mortgage: 'mortgage mtg home_loan baufinanz- hypothe- hipotec- mutuo',
  energy: `energy electricity electric_co power_co power_light gas_electric gas_and_electric gas_co natural_gas
    propane hydro utilities utility stadtwerk- energie -energie energieversorg- strom erdgas electricite energia
    electricidad eletrica energi`,
  water: `water_co water_dept water_district water_works waterworks water_bill water_services sewer
    wasserwerk- wasserverband abwasser- aguas saneamento acquedotto waterschap waterbedrijf wodociag-
    waterwor-`,
  phone: `telecom- telekom- broadband wireless cellular mobilfunk telefonia telefone recarga doladowanie`,
  council_tax: `council_tax ctax borough_council district_council property_tax grundsteuer taxe_fonciere
    taxe_habitation iptu gemeentebelasting- city_council city_cou city_counc county_council
    london_borough mbc `,
  insurance: `insuranc- insur ins_prem ins_co assurance -versicherung versicher- -versicherungen krankenkasse
    mutuelle seguro segurad- assicura- verzeker- -verzekering -verzekeringen zorgverzeker- ubezpiecz-
    pojist- forsakring- forsikring- krankenhilfe -krankenhilfe lebensvers-`,
  loan: `loan student_ln lending auto_finance car_finance darlehen- ratenkredit prestamo emprestimo
    financiamento studntloan`,
  news: 'newspaper magazine zeitung -zeitung',
  pharmacy: `pharmac- chemist drugstore drug_store drug_mart apothe- -apotheke -apotheek farmac- drogari-
    droga parafarmac- aptek- lekarna apotek -apotek apteekki pharm phar pharma rx`,
  doctor: `cab_medical dental dentist- dentistry orthodont- dds dmd medical clinic physician doctor surgery urgent_care
    physio- chiropract- osteopath- optometr- optician optical eyecare eye_care dermatolog- pediatric-
    radiolog- patholog- psycholog- psychiatr- therapy counseling counselling healthcare health_centre
    health_center zahnarzt- -arzt -praxis klinik- -klinik optik- -optik docteur medecin dentiste kine
    opticien clinica medico odonto- laboratorio optica otica ottica tandarts- huisarts- fysio-
    ziekenhuis przychodni- stomatolog- optyk acupunct- eyewear podiatr- hospital_trust med_ctr med_group
    dent lege legesenter tannlege`,
  personal_care: `barber- -barbers salon hair haircut hairdress- nail nail_bar beauty cosmetic massage day_spa med_spa
    waxing brow lashes tanning tattoo perfum- friseur- frisor- kosmetik- drogerie- parfum- nagelstudio
    coiffure coiffeur peluqueria barberia estetica barbearia cabeleire- beleza cosmetico parrucchier-
    profumeria kapper kapsalon drogist- fryzjer- drogeria kadernictvi salo aesthetic- skincare`,
  fitness: `gym -gym fitness- -fitness crossfit yoga pilates climbing bouldering leisure_centre sports_centre
    swimming aquatic martial_arts jiu_jitsu karate tennis squash padel athletic_club health_club
    sportverein turnverein schwimmbad hallenbad freibad kletter- boulderhalle piscine gimnasio
    polideportivo palestra piscina sportschool sportcentrum zwembad silownia basen plywalnia klimhal
    boulderhal`,
  entertainment: `cinema- -cinema cine cineplex movies theatre theater -theater playhouse opera concert- comedy
    festival box_office ticketing museum -museum zoo aquarium bowling lanes karaoke arcade escape_room
    karting paintball laser_tag mini_golf trampoline skating amusement theme_park waterpark
    national_park state_park ski kino -kino lichtspiel- tierpark freizeitpark therme musee billetterie
    museo teatro museu ingresso- bilheteria bioscoop muzeum teatr picture_house`,
  games: 'games gaming',
  gambling:
    'casino lottery lotto lotteries bookmaker betting bingo poker lotterie loteria- loterica loterij -loterij',
  supplies:
    'stationery stationer office_supplies printing copyshop schreibwaren papeterie papeleria papelaria cartoleria',
  postage: `post_office postage postal courier shipping correos correios poczta postfiliale lpo`,
  services:
    'solicitor attorney law_office law_firm accountant notary rechtsanw- steuerberat- notar notaire notaris',
  tax: `tax_payment tax_pymt tax_office tax_board dept_of_revenue revenue_dept finanzamt finanzkasse -steuer
    impot agencia_tributaria receita_federal darf ipva belasting- skarbowy podatek skatteverket
    urzad_skarbowy franchise_tax`,
  government: `dmv passport penalty_charge magistrates municipal_court bussgeld- stadtkasse landeskasse burgeramt
    amende prefecture ayuntamiento prefeitura detran gemeente urzad`,
  charity:
    'donation charity charitable hospice red_cross tithe spende -spende doacao donativo donatie darowizna fundacja',
};

/** These often name only the place where a shop stands, or are used loosely, so any word above comes first. */
export const LOOSE_TRADE_WORDS: Lexicon = {
  groceries: `market mart foods food_co produce fruit meats organic bodega kiosk kiosko dairy superstore markt
    marche mercado mercato emporio sklep marke food_shop news provision`,
  restaurant: `food chinese indian italian mexican japanese korean vietnamese greek turkish lebanese asian asia
    mediterranean szechuan sichuan saigon hanoi bombay rice fish crab lobster ribs grille
    gourmet tasty yummy hungry bites feast lunch eat chef sabor rest dragon
    taiwan taiwanese cantonese mandarin peking shanghai tokyo osaka seoul bangkok siam
    punjab himalayan nepal persian moroccan ethiopian caribbean cajun cuban peruvian brazilian indo
    malaysian bao mie wing pork duck beef lamb egg pickle chilli chili pepper basil ginger garlic
    lemongrass saffron tortilla salsa fork spoon plate table oven flame grilled roast recipe taste
    flavor flavour eatery chez zum zur`,
  cafe: `tea cha chai bean brew sweets cookie chocolat- candy eis cream scoop sugar cake cocoa grind roasted`,
  bar: `bar lounge beer bier ales tap brewery_tap ale pint hops barrel cask whisky whiskey`,
  public_transport: 'transports transporte',
  car: 'auto garage motor',
  fuel: 'gas oil gasoline',
  travel: 'travel tour',
  lodging: 'hotel -hotel hotel- inn resort lodge',
  shopping: `store shop outlet mall emporium sports loja tienda magasin negozio winkel bikes records
    trading_post sport utilidades`,
  education: `school college university univ schule universit- hochschule ecole colegio escola szkola
    studierendenwerk studentenwerk`,
  rent: 'properties realty',
  council_tax: 'council',
  doctor: 'hospital health',
  fitness: 'athletic',
  entertainment: 'ticket entertainment stadium arena events golf',
  charity: 'church ministries',
  software: 'software hosting domains vpn',
  repairs: `garden_shop gardening`,
};

/** What people and billers write after the payee. They count anywhere in a text. */
export const MEMO_WORDS: Lexicon = {
  rent: 'rent rental_bond miete -miete loyer alquiler aluguel affitto huur czynsz hyra husleje nebenkosten hausgeld',
  mortgage: 'mortgage',
  council_tax: 'council_tax',
  insurance: `insurance -versicherung -verzekering verzekering- premie`,
  loan: 'loan darlehen ech_pret',
  energy: 'electricity electric strom conta_luz conta_gas recibo_luz',
  water: 'conta_agua recibo_agua water_bill',
  phone: 'broadband wifi airtime',
  education: 'tuition',
  childcare: 'childcare daycare babysit-',
  children: 'pocket_money taschengeld unterhalt child_support',
  groceries: 'groceries boodschappen',
  restaurant: 'dinner',
  gifts: 'birthday geschenk cadeau',
  charity: 'donation spende',
  fitness: 'gym',
  workspace: 'desk coworking',
  parking: `parking parken`,
};

/** What people write on a payment to a friend. In a shop's name, these would say little. */
export const NOTE_WORDS: Lexicon = {
  rent: 'accommodation lodgings kaution',
  utilities: `utilities utility bills power internet water_bill gas_bill abschlag- heizkosten energie luz
    bolletta prad`,
  groceries: 'grocery einkauf einkaufe courses mercado spesa zakupy',
  restaurant: `lunch brunch breakfast food meal pizza sushi takeaway curry burger bbq coffee drinks beer essen
    mittagessen abendessen resto cena desayuno comida almoco jantar pranzo eten etentje borrel obiad middag`,
  public_transport: 'bus train',
  taxi: 'taxi uber lyft cab',
  fuel: 'petrol fuel benzin tanken essence gasolina benzine paliwo bensin',
  travel: 'holiday vacation flight hotel airbnb urlaub vacances viaje viagem vacanza vakantie wakacje',
  entertainment: 'concert cinema movie festival kino konzert',
  personal_care: 'haircut nails massage',
  doctor: 'dentist physio therapy zahnarzt- arztrechnung behandlung',
  housing: 'cleaner cleaning faxina diarista',
  gifts: 'gift present bday geburtstag- regalo presente prezent verjaardag',
  insurance: 'versicherungsschein- versicherungsn- polisa polis polisnummer polizza',
};
