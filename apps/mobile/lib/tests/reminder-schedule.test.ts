import { afterEach, expect, test, vi } from "vitest";
import { listReminders } from "../reminder-schedule";

afterEach(() => vi.unstubAllEnvs());

function listFireTimes({ timeZone = "Asia/Tokyo", now, hasEntryToday = false }) {
  vi.stubEnv("TZ", timeZone);
  const text = { title: "Title", body: "Body" };
  const reminders = listReminders({ time: "21:00", hasEntryToday, text, now: new Date(now) });
  return reminders.map(({ fireAt }) => fireAt);
}

test("sixty days are scheduled, starting today", () => {
  const fireTimes = listFireTimes({ now: "2027-01-07T12:00+09:00" });

  expect(fireTimes).toHaveLength(60);
  expect(fireTimes[0]).toEqual(new Date("2027-01-07T21:00+09:00"));
  expect(fireTimes[59]).toEqual(new Date("2027-03-07T21:00+09:00"));
});

test("an entry today skips only today's reminder", () => {
  const [firstTime] = listFireTimes({ now: "2027-01-07T12:00+09:00", hasEntryToday: true });

  expect(firstTime).toEqual(new Date("2027-01-08T21:00+09:00"));
});

test.each([true, false])(
  "after the hour, tomorrow's is first (entry today: %s)",
  (hasEntryToday) => {
    const [firstTime] = listFireTimes({ now: "2027-01-07T22:00+09:00", hasEntryToday });

    expect(firstTime).toEqual(new Date("2027-01-08T21:00+09:00"));
  },
);

test("the time follows the device's zone across a daylight saving change", () => {
  const fireTimes = listFireTimes({ timeZone: "America/New_York", now: "2027-03-13T12:00-05:00" });

  expect(fireTimes.slice(0, 2)).toEqual([
    new Date("2027-03-13T21:00-05:00"),
    new Date("2027-03-14T21:00-04:00"),
  ]);
});
