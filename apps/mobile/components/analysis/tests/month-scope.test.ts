import { expect, test } from "vitest";
import { getLastBarMonth } from "../month-scope";

test.each([
  ["2027-01", "2027-01"],
  ["2026-08", "2027-01"],
  ["2026-07", "2026-07"],
  ["2025-12", "2026-01"],
])("in January 2027, the bars that contain %s end in %s", (selectedMonth, expectedMonth) => {
  expect(getLastBarMonth(selectedMonth, "2027-01")).toBe(expectedMonth);
});
