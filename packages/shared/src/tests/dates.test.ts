import { expect, test } from "vitest";
import { getMonthRange, shiftDateByMonths, shiftMonth, toLedgerDate } from "../dates";

test.each([
  ["2027-02-28T14:59:59Z", "2027-02-28"],
  ["2027-02-28T15:00:00Z", "2027-03-01"],
])("the instant %s falls on %s in Tokyo", (instant, expectedDate) => {
  expect(toLedgerDate(new Date(instant))).toBe(expectedDate);
});

test("shifting a month crosses the year", () => {
  expect(shiftMonth("2027-01", -2)).toBe("2026-11");
});

test("February of a leap year ends on the 29th", () => {
  expect(getMonthRange("2028-02")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
});

test("shifting a date by months clamps to the end of a shorter month", () => {
  expect(shiftDateByMonths("2028-02-29", -12)).toBe("2027-02-28");
});
