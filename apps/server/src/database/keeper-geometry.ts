// Expressions over keeper_profiles that its indexes and the search must spell alike. They use only
// PostgreSQL's built-in types, so no extension is needed.

/** A town as a range of one number, which is how a GiST index can tell towns apart. */
export const townRange = (town: string) =>
  `int8range(hashtextextended(${town}, 0), hashtextextended(${town}, 0), '[]')`;

/** Mercator keeps shapes, so nearer on it is nearer on the ground, across one city. */
export const onMap = (lat: string, lng: string) =>
  `point(radians(${lng}), asinh(tan(radians(${lat}))))`;

export const HOME = onMap("lat", "lng");

const NORTH = `("radiusKm" / 110.0::float8)`;
const EAST = `(${NORTH} / greatest(cos(radians(lat)), 0.01::float8))`;

/** A box, in degrees, a little larger than the circle that the keeper will travel. */
export const REACH = `box(point(lng - ${EAST}, lat - ${NORTH}), point(lng + ${EAST}, lat + ${NORTH}))`;
