import Color from 'color';
import sharp from 'sharp';

/** Sharp in a 48 pt avatar on a 3× screen. */
const SIZE = 144;
const PROBE_SIZE = 96;
/** How far a mark may reach from the centre of the disc, and how large it may be, as shares of its width. */
const MAX_REACH = 0.4;
const MAX_SHORT_SIDE = 0.58;
/** Outline marks are drawn with hairlines, which vanish at 40 pt. In the mark's own 48 units. */
const STROKE_WIDTH = 2;
/** WCAG's contrast for graphics. */
const MIN_CONTRAST = 3;
const PALE_BELOW = 2.3;

interface Frame {
  x: number;
  y: number;
  side: number;
}

export interface Drawing {
  /** SVG content, painted in `currentColor`. */
  body: string;
  width: number;
  height: number;
  /** The square to show. Without one, it is found from the painted pixels. */
  frame?: Frame;
}

function svgOf(mark: Drawing, { x, y, side }: Frame, pixels: number, ink: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${x} ${y} ${side} ${side}">` +
      `<svg width="${mark.width}" height="${mark.height}" overflow="visible" color="${ink}" stroke-width="${STROKE_WIDTH}">` +
      `${mark.body}</svg></svg>`,
  );
}

/** Frames a mark by its painted pixels, so that wordmarks, squares and circles all fill a disc evenly. */
async function frameOf(mark: Drawing): Promise<Frame> {
  const side = Math.max(mark.width, mark.height);
  const probe = svgOf(mark, { x: 0, y: 0, side }, PROBE_SIZE, '#000');
  const alpha = await sharp(probe).extractChannel('alpha').raw().toBuffer();
  const unit = side / PROBE_SIZE;
  const xs: number[] = [];
  const ys: number[] = [];
  alpha.forEach((opacity, index) => {
    if (opacity < 64) return;
    xs.push(((index % PROBE_SIZE) + 0.5) * unit);
    ys.push((Math.floor(index / PROBE_SIZE) + 0.5) * unit);
  });
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const [centreX, centreY] = [(left + right) / 2, (top + bottom) / 2];
  const reach = Math.max(...xs.map((x, index) => Math.hypot(x - centreX, ys[index]! - centreY)));
  const framed = Math.max(reach / MAX_REACH, Math.min(right - left, bottom - top) / MAX_SHORT_SIDE);
  return { x: centreX - framed / 2, y: centreY - framed / 2, side: framed };
}

/** Most brands pair a mid-tone with white, so such a ground is deepened a little; a pale one takes dark ink. */
function legiblePair(color: string, wantedInk: string | null): { ground: string; ink: string } {
  let ground = Color(color);
  const ink = wantedInk ?? (ground.contrast(Color('#FFFFFF')) >= PALE_BELOW ? '#FFFFFF' : '#111111');
  while (ink === '#FFFFFF' && ground.contrast(Color(ink)) < MIN_CONTRAST) ground = ground.darken(0.02);
  if (ground.contrast(Color(ink)) < MIN_CONTRAST) throw new Error(`${ink} is not legible on ${color}`);
  return { ground: ground.hex(), ink };
}

/** A square PNG of the mark on its brand colour. It brings its own ground, so one image serves both themes. */
export async function drawImage(mark: Drawing, color: string, wantedInk: string | null): Promise<Buffer> {
  const { ground, ink } = legiblePair(color, wantedInk);
  return sharp(svgOf(mark, mark.frame ?? (await frameOf(mark)), SIZE, ink))
    .flatten({ background: ground })
    .png({ palette: true, colours: 16, dither: 0, effort: 1 })
    .toBuffer();
}
