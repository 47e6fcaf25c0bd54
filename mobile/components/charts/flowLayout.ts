import { sankey, type SankeyLink, type SankeyNode } from 'd3-sankey';
import { area, curveBumpX } from 'victory-vendor/d3-shape';

export interface FlowShare {
  amountMinor: number;
  /** The height that its label needs. */
  room: number;
}

interface Bar {
  x: number;
  y: number;
  height: number;
}

export interface FlowBand {
  bar: Bar;
  /** The ribbon between the bar and the hub. */
  path: string;
  /** The stretch of its side that it has to itself. The bar is in the middle of it. */
  lane: { top: number; height: number };
}

export interface FlowLayout {
  height: number;
  hub: Bar;
  /** The inflows, then the outflows. */
  bands: FlowBand[];
}

export const BAR_WIDTH = 6;
/** How thick all the money is, at the hub. */
const THICKNESS = 160;
const THINNEST_BAND = 1.5;
const BAND_GAP = 8;

type Node = Required<SankeyNode<object, object>>;
type Link = Required<SankeyLink<object, object>>;

const ribbon = area<[x: number, y: number, thickness: number]>()
  .curve(curveBumpX)
  .x(([x]) => x)
  .y0(([, y, thickness]) => y - thickness / 2)
  .y1(([, y, thickness]) => y + thickness / 2);

const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

/** Each side's lanes, with the shorter side centred on the longer. */
function lanesOf(sides: (readonly FlowShare[])[]): { height: number; lanes: FlowBand['lane'][] } {
  const heightsBySide = sides.map((side) => {
    const total = sumOf(side.map(({ amountMinor }) => amountMinor));
    return side.map(({ amountMinor, room }) => Math.max(room, (amountMinor / total) * THICKNESS + BAND_GAP));
  });
  const height = Math.max(...heightsBySide.map(sumOf));
  const lanes = heightsBySide.flatMap((heights) =>
    heights.map((own, index) => ({
      top: (height - sumOf(heights)) / 2 + sumOf(heights.slice(0, index)),
      height: own,
    })),
  );
  return { height, lanes };
}

/** Both sides must add up to the same amount. Bands keep their order. */
export function flowLayout(
  inflows: readonly FlowShare[],
  outflows: readonly FlowShare[],
  width: number,
): FlowLayout {
  const shares = [...inflows, ...outflows];
  const hubIndex = shares.length;
  const layOut = sankey().nodeWidth(BAR_WIDTH).nodePadding(0).nodeSort(null).iterations(0);
  const graph = layOut.size([width, THICKNESS])({
    nodes: Array.from({ length: hubIndex + 1 }, () => ({})),
    links: shares.map(({ amountMinor: value }, index) =>
      index < inflows.length
        ? { source: index, target: hubIndex, value }
        : { source: hubIndex, target: index, value },
    ),
  });

  // The library pads all nodes alike, which would give a thick band the gap that only a thin one needs.
  const { height, lanes } = lanesOf([inflows, outflows]);
  const nodes = graph.nodes as Node[];
  nodes.forEach((node, index) => {
    const lane = lanes[index] ?? { top: 0, height };
    const thickness = node.y1 - node.y0;
    node.y0 = lane.top + (lane.height - thickness) / 2;
    node.y1 = node.y0 + thickness;
  });
  layOut.update(graph);

  const hub = nodes[hubIndex] as Node;
  const bands = lanes.map((lane, index): FlowBand => {
    const link = graph.links[index] as Link;
    const thickness = Math.max(THINNEST_BAND, link.width);
    const path = ribbon([
      [(link.source as Node).x1, link.y0, thickness],
      [(link.target as Node).x0, link.y1, thickness],
    ]);
    const y = lane.top + (lane.height - thickness) / 2;
    return { lane, path: path ?? '', bar: { x: (nodes[index] as Node).x0, y, height: thickness } };
  });
  return { height, hub: { x: hub.x0, y: hub.y0, height: hub.y1 - hub.y0 }, bands };
}
