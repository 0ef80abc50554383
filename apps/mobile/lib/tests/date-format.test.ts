import { afterEach, expect, test, vi } from "vitest";
import { createDateFormatter } from "../date-format";

const TODAY = "2027-01-07";
const japanese = createDateFormatter("ja", TODAY);
const english = createDateFormatter("en", TODAY);

afterEach(() => vi.unstubAllEnvs());

test("omits the current year", () => {
  expect(japanese.formatWeekdayDate("2027-01-07")).toBe("1月7日（木）");
  expect(english.formatWeekdayDate("2027-01-07")).toBe("Thu 7 Jan");
});

test("includes any other year", () => {
  expect(japanese.formatShortDate("2026-12-31")).toBe("2026年12月31日");
});

test("formats a timestamp in Tokyo time", () => {
  expect(english.formatTimestamp("2027-02-28T15:05:00Z")).toBe("1 Mar 00:05");
});

test.each(["Pacific/Honolulu", "Pacific/Kiritimati"])(
  "keeps the calendar date in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);

    expect(english.formatDate("2027-03-01")).toBe("1 Mar 2027");
    expect(english.formatMonth("2027-03")).toBe("March 2027");
  },
);
