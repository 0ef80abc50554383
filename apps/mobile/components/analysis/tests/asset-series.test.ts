import { expect, test } from "vitest";
import { findNearestPoint, stackAssetTypes } from "../asset-series";

const POINTS = [
  { date: "2027-01-01", assetsByType: { bank: 100 } },
  { date: "2027-01-08", assetsByType: { securities: 30, bank: 200 } },
];

test("each type is stacked on the types before it", () => {
  const [bank, securities] = stackAssetTypes(POINTS);

  expect(bank.data[1]).toMatchObject({ y0: 0, y: 200 });
  expect(securities.data[1]).toMatchObject({ y0: 200, y: 230 });
});

test("points without a breakdown have no layers", () => {
  expect(stackAssetTypes([{ date: "2027-01-01", assetsByType: null }])).toEqual([]);
});

test.each([
  ["2027-01-04", "2027-01-01"],
  ["2027-01-05", "2027-01-08"],
])("the point nearest to %s is %s", (date, expectedDate) => {
  expect(findNearestPoint(POINTS, date).date).toBe(expectedDate);
});
