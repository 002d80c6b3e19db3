import { layOut } from "./plot-layout";

const scatter = (n, step) => (((n * Math.sqrt(step)) % 1) - 0.5) * 24;

test.each([
  ["three in one spot", Array(3).fill({ east: 2, north: 1 }), 3],
  ["four at the venue", Array(4).fill({ east: 0, north: 0 }), 4],
  [
    "a whole city",
    Array.from({ length: 300 }, (_, n) => ({ east: scatter(n, 2), north: scatter(n, 3) })),
    12,
  ],
])("the plot shows each of %s once, and no label covers another", (_, homes, fewest) => {
  const { labels, ringKm } = layOut(homes.map((home, keeper) => ({ ...home, keeper })));

  expect(labels.flatMap(({ keepers }) => keepers).sort((a, b) => a - b)).toEqual([...homes.keys()]);
  expect(labels.length).toBeGreaterThanOrEqual(fewest);
  for (const { east, north } of homes)
    expect(Math.hypot(east, north)).toBeLessThanOrEqual(3 * ringKm);
  const covered = labels.filter((a) =>
    labels.some((b) => a !== b && Math.abs(a.x - b.x) < 21.9 && Math.abs(a.y - b.y) < 13.4),
  );
  expect(covered).toEqual([]);
});
