import { sankey, type SankeyLink, type SankeyNode } from 'd3-sankey';
import { area, curveBumpX } from 'victory-vendor/d3-shape';
import { TOUCH } from '@/lib/theme/tokens';

export interface FlowBand {
  /** The ribbon between the band's own bar and the hub. */
  path: string;
  x: number;
  y: number;
  height: number;
}

export interface FlowLayout {
  height: number;
  hub: Omit<FlowBand, 'path'>;
  inflows: FlowBand[];
  outflows: FlowBand[];
}

export const BAR_WIDTH = 6;
/** How thick all the money is, at the hub. */
const THICKNESS = 130;
const THINNEST_BAND = 1.5;
/** Each ribbon runs level for this share of the width, so that none crosses a label. */
const LEVEL_SHARE = 0.27;

type Node = Required<SankeyNode<object, object>>;
type Link = Required<SankeyLink<object, object>>;

const ribbon = area<[x: number, y: number, thickness: number]>()
  .curve(curveBumpX)
  .x(([x]) => x)
  .y0(([, y, thickness]) => y - thickness / 2)
  .y1(([, y, thickness]) => y + thickness / 2);

/** Both lists must add up to the same amount. Bands keep their order, `gap` apart, with room for a label above each. */
export function flowLayout(inflows: number[], outflows: number[], width: number, gap = TOUCH): FlowLayout {
  const height = THICKNESS + gap * Math.max(inflows.length, outflows.length);
  const hubIndex = inflows.length + outflows.length;
  const graph = sankey()
    .nodeWidth(BAR_WIDTH)
    .nodePadding(gap)
    .nodeSort(null)
    .extent([
      [0, gap],
      [width, height],
    ])({
    nodes: Array.from({ length: hubIndex + 1 }, () => ({})),
    links: [
      ...inflows.map((value, source) => ({ source, target: hubIndex, value })),
      ...outflows.map((value, index) => ({ source: hubIndex, target: inflows.length + index, value })),
    ],
  });

  const hub = graph.nodes[hubIndex] as Node;
  const level = width * LEVEL_SHARE;
  const bands = (graph.links as Link[]).map((link): FlowBand => {
    const [source, target] = [link.source as Node, link.target as Node];
    const own = source === hub ? target : source;
    const thickness = Math.max(THINNEST_BAND, link.width);
    const path = ribbon([
      [source.x1, link.y0, thickness],
      own === source ? [level, link.y0, thickness] : [width - level, link.y1, thickness],
      [target.x0, link.y1, thickness],
    ]);
    return { path: path ?? '', x: own.x0, y: (own.y0 + own.y1 - thickness) / 2, height: thickness };
  });
  return {
    height,
    hub: { x: hub.x0, y: hub.y0, height: hub.y1 - hub.y0 },
    inflows: bands.slice(0, inflows.length),
    outflows: bands.slice(inflows.length),
  };
}
