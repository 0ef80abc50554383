import { expect, test } from "vitest";
import { computeDateTicks, computeYenAxis, formatCompactYen } from "../ticks";

const getLabels = (ticks) => ticks.map(({ label }) => label);

test.each([
  [[255_098, 539_398], "ja", ["20万", "30万", "40万", "50万", "60万"]],
  [[255_098, 539_398], "en", ["200k", "300k", "400k", "500k", "600k"]],
  [[-38_904, 0], "ja", ["−4万", "−3万", "−2万", "−1万", "0"]],
  [[120, 1_900], "ja", ["0", "500", "1,000", "1,500", "2,000"]],
  [[1_000_000, 1_000_010], "en", ["1M", "1.02M"]],
  [[0, 0], "en", ["0", "1"]],
])("the yen axis of %j in %s is %j", (values, language, expectedLabels) => {
  expect(getLabels(computeYenAxis(values, language).ticks)).toEqual(expectedLabels);
});

test.each([
  [325_121, "ja", "32.5万"],
  [325_121, "en", "325k"],
  [999_600, "en", "1M"],
  [9_876, "ja", "9,876"],
  [-12_340, "ja", "−1.23万"],
  [0, "en", "0"],
])("the compact form of %i in %s is %s", (amount, language, expectedText) => {
  expect(formatCompactYen(amount, language)).toBe(expectedText);
});

test("a short range is labelled by day", () => {
  const ticks = computeDateTicks({ from: "2026-12-07", to: "2027-01-07" }, "ja");
  expect(getLabels(ticks)).toEqual(["12/12", "12/23", "1/3"]);
});

test("a long range is labelled by month", () => {
  const ticks = computeDateTicks({ from: "2026-01-07", to: "2027-01-07" }, "en");
  expect(getLabels(ticks)).toEqual(["Mar 2026", "Jul 2026", "Nov 2026"]);
});
