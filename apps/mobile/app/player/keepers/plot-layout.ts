// Lengths are hundredths of the plot's side, which is 328 points on the smallest phone.

/** How far from the middle the outer ring is. */
export const EDGE = 39;
export const RINGS = 3;

const SMALLEST_RING_KM = 0.5;

/** A label's touch target. */
const LABEL = { width: 22, height: 13.5 };

/** Where a label may stand, in labels from its keeper, nearest first. */
const STEPS = [
  [0, 0],
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, 1],
  [-1, -1],
  [1, 1],
] as const;

interface Point {
  x: number;
  y: number;
}

export interface Label<Keeper> extends Point {
  /** Where its first keeper is. */
  home: Point;
  keepers: [Keeper, ...Keeper[]];
}

const MIDDLE = { x: 50, y: 50 };

const overlap = (a: Point, b: Point) =>
  Math.abs(a.x - b.x) < LABEL.width - 0.01 && Math.abs(a.y - b.y) < LABEL.height - 0.01;

const fits = ({ x, y }: Point) =>
  Math.abs(x - 50) <= 50 - LABEL.width / 2 && Math.abs(y - 50) <= 50 - LABEL.height / 2;

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

/** No label covers another or the venue. Whoever finds no room nearby shares the nearest one. */
export function layOut<Keeper>(placed: readonly { keeper: Keeper; east: number; north: number }[]) {
  const neededKm = Math.max(...placed.map(({ east, north }) => Math.hypot(east, north))) / RINGS;
  const ringKm = neededKm > SMALLEST_RING_KM ? Math.ceil(neededKm) : SMALLEST_RING_KM;
  const at = (km: number) => 50 + (EDGE * km) / (RINGS * ringKm);
  const labels: Label<Keeper>[] = [];
  for (const { keeper, east, north } of placed) {
    const home = { x: at(east), y: at(-north) };
    const room = STEPS.map(([across, down]) => ({
      x: home.x + across * LABEL.width,
      y: home.y + down * LABEL.height,
    })).find((spot) => fits(spot) && ![MIDDLE, ...labels].some((other) => overlap(spot, other)));
    if (room) labels.push({ ...room, home, keepers: [keeper] });
    else
      [...labels]
        .sort((a, b) => distance(a.home, home) - distance(b.home, home))[0]
        ?.keepers.push(keeper);
  }
  return { labels, ringKm };
}
