import { expect, test } from "vitest";
import { formatSignedYen, parseTypedYen } from "../yen";

test.each([
  [500_000, "+¥500,000"],
  [-1200, "−¥1,200"],
  [0, "¥0"],
])("%i is shown as %s", (amount, expectedText) => {
  expect(formatSignedYen(amount)).toBe(expectedText);
});

test.each([
  ["１，２００円", 1200],
  [" ¥1,200 ", 1200],
  ["−80,000", -80_000],
  ["▲500", -500],
  ["12.5", null],
  ["", null],
  ["1e3", null],
])("typed %j is parsed as %j", (text, expectedAmount) => {
  expect(parseTypedYen(text)).toBe(expectedAmount);
});
