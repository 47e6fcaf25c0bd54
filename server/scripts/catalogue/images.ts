import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import type { Merchant } from '../../src/features/merchants/merchantList';
import type { Image } from './imageFolder';
import { drawInitials, initialsOf } from './initials';
import type { Look } from './lists';
import { findMark, type Mark } from './marks';

const INITIALS = 'initials:';
const PLAIN_COLORS = Object.values(PALETTE);
/** With no more than this, a few hundred tiles serve every chain whose colour we don't know. */
const PLAIN_LETTERS = 2;

export interface Images {
  images: Image[];
  logos: { name: string; mark: Mark }[];
}

/** A tile that all chains with these initials share, in one of the app's own colours. */
function plainTile(letters: string): Image {
  const turn = [...letters].reduce((sum, letter) => sum * 5 + letter.charCodeAt(0), 0);
  const color = PLAIN_COLORS[turn % PLAIN_COLORS.length]!;
  return { id: `_${letters.toLowerCase()}`, drawing: drawInitials(letters), color, ink: '#FFFFFF' };
}

/** The start of a longer acronym must not read as something else, as "SS" for SSP would. */
const plainLetters = (name: string): string | undefined =>
  initialsOf(name)
    ?.replace('&', '')
    .slice(0, PLAIN_LETTERS)
    .replace(/^(\D)\1/, '$1');

function ownInitials(name: string): string {
  const letters = initialsOf(name);
  if (!letters) throw new Error(`${name} has no initials: give it a mark such as initials:AB`);
  return letters;
}

/** Gives each merchant its logo, else a tile of its initials, and returns what must be drawn for that. */
export function assignImages(merchants: Merchant[], looks: Look[]): Images {
  const lookOf = new Map(looks.map((look) => [look.id, look]));
  const images = new Map<string, Image>();
  const logos: Images['logos'] = [];
  for (const merchant of merchants) {
    const { id, name } = merchant;
    const { color = null, ink = null, mark = null } = lookOf.get(id) ?? {};
    if (color === null) {
      const letters = plainLetters(name);
      if (!letters) continue;
      if (!images.has(letters)) images.set(letters, plainTile(letters));
      merchant.image = images.get(letters)!.id;
      continue;
    }
    const logo = mark === null || mark.startsWith(INITIALS) ? undefined : findMark(mark);
    if (logo) logos.push({ name, mark: logo });
    const drawing = logo ?? drawInitials(mark?.slice(INITIALS.length) ?? ownInitials(name));
    images.set(`/${id}`, { id, color, ink, drawing });
    merchant.image = id;
  }
  return { images: [...images.values()], logos };
}
