import { expect, test } from "vitest";
import { findSliceAt, layOutSlices } from "../donut-geometry";

const slices = layOutSlices([
  { id: "right", value: 2 },
  { id: "bottomLeft", value: 1 },
  { id: "topLeft", value: 1 },
]);

test.each([
  [{ x: 60, y: 60 }, "right"],
  [{ x: -60, y: 60 }, "bottomLeft"],
  [{ x: -60, y: -60 }, "topLeft"],
])("%j is in the slice %s", (point, expectedId) => {
  expect(findSliceAt(slices, point).id).toBe(expectedId);
});

test.each([
  { x: 0, y: 0 },
  { x: 100, y: 100 },
])("%j is not on the ring", (point) => {
  expect(findSliceAt(slices, point)).toBeUndefined();
});
