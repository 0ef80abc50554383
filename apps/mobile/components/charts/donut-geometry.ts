/** Angles are in radians, clockwise from the top. Points are relative to the ring's centre. */
import { sumAmounts } from "@tsuzuri/shared";

export const OUTER_RADIUS = 104;
export const INNER_RADIUS = 68;
const FULL_ANGLE = 2 * Math.PI;

interface Point {
  x: number;
  y: number;
}

/** Adds each slice's share of the ring, its end angle and its centroid. Values must be positive. */
export function layOutSlices<Slice extends { value: number }>(slices: Slice[]) {
  const values = slices.map(({ value }) => value);
  const total = sumAmounts(values);
  const centroidRadius = (OUTER_RADIUS + INNER_RADIUS) / 2;
  return slices.map((slice, index) => {
    const share = slice.value / total;
    const endAngle = (sumAmounts(values.slice(0, index + 1)) / total) * FULL_ANGLE;
    const midAngle = endAngle - (share * FULL_ANGLE) / 2;
    const centroid = {
      x: centroidRadius * Math.sin(midAngle),
      y: -centroidRadius * Math.cos(midAngle),
    };
    return { ...slice, share, endAngle, centroid };
  });
}

/** Returns undefined for a point that is not on the ring. */
export function findSliceAt<Slice extends { endAngle: number }>(slices: Slice[], { x, y }: Point) {
  const distance = Math.hypot(x, y);
  if (distance < INNER_RADIUS || distance > OUTER_RADIUS) return undefined;
  const angle = (Math.atan2(x, -y) + FULL_ANGLE) % FULL_ANGLE;
  return slices.find(({ endAngle }) => angle <= endAngle);
}
