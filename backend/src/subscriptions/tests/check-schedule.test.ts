import { addMinutes } from "date-fns/addMinutes";
import { expect, test } from "vitest";
import { computeCheckRetryTime, computeNextCheckTime } from "../check-schedule";

const EXPIRES_AT = new Date("2027-02-06T03:00:00Z");
const DAY_MINUTES = 1440;

const offsetExpiry = (minutes: number) => addMinutes(EXPIRES_AT, minutes);

test.each([
  [-10 * DAY_MINUTES, -9 * DAY_MINUTES],
  [-600, -60],
  [-60, -1],
  [-1, 0],
  [0, 1],
  [360, 360 + DAY_MINUTES],
])("a check %i minutes from the expiry is followed by one at %i", (offset, expectedOffset) => {
  expect(computeNextCheckTime(EXPIRES_AT, offsetExpiry(offset))).toEqual(
    offsetExpiry(expectedOffset),
  );
});

test("checks end 60 days after the expiry", () => {
  expect(computeNextCheckTime(EXPIRES_AT, offsetExpiry(61 * DAY_MINUTES))).toBeNull();
});

test.each([
  [1, 1],
  [4, 8],
  [5000, 60],
])("failure number %i is retried after %i minutes", (failureCount, expectedDelay) => {
  expect(computeCheckRetryTime(failureCount, EXPIRES_AT, EXPIRES_AT)).toEqual(
    offsetExpiry(expectedDelay),
  );
});

test("a retry does not skip the check at the expiry", () => {
  expect(computeCheckRetryTime(10, EXPIRES_AT, offsetExpiry(-5))).toEqual(EXPIRES_AT);
});
