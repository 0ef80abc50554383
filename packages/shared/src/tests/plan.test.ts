import { expect, test } from "vitest";
import { getEntitlements, getPlanStatus } from "../plan";

const NOW = new Date("2027-01-07T03:00:00Z");
const addMilliseconds = (durationMs: number) => new Date(NOW.getTime() + durationMs);

test.each([
  ["active", 1, "premium", "active"],
  ["active", 0, "free", "expired"],
  ["grace", 1, "premium", "grace"],
  ["grace", 0, "free", "expired"],
  ["expired", 1, "free", "expired"],
  ["revoked", 1, "free", "revoked"],
  ["revoked", -1, "free", "revoked"],
] as const)(
  "%s with %i ms left is the %s plan, shown as %s",
  (status, remainingMs, expectedPlan, expectedStatus) => {
    const subscription = { status, expiresAt: addMilliseconds(remainingMs) };
    expect(getEntitlements(subscription, NOW).plan).toBe(expectedPlan);
    expect(getPlanStatus(subscription, NOW)).toBe(expectedStatus);
  },
);

test("without a subscription every limit applies", () => {
  expect(getEntitlements(null, NOW)).toEqual({
    plan: "free",
    premiumUntil: null,
    linkLimit: 10,
    groupLimit: 1,
    historyStartDate: "2026-01-07",
    canReceiveAlerts: false,
    canViewAssetBreakdown: false,
    hasPrioritySupport: false,
  });
});

test("premium lifts every limit until an expiry that is given as text", () => {
  const expiresAt = "2027-02-07T12:00:00+09:00";
  expect(getEntitlements({ status: "active", expiresAt }, NOW)).toEqual({
    plan: "premium",
    premiumUntil: new Date(expiresAt),
    linkLimit: null,
    groupLimit: null,
    historyStartDate: null,
    canReceiveAlerts: true,
    canViewAssetBreakdown: true,
    hasPrioritySupport: true,
  });
});

test.each([
  ["2027-01-07T14:59:59Z", "2026-01-07"],
  ["2027-01-07T15:00:00Z", "2026-01-08"],
  ["2028-02-29T03:00:00Z", "2027-02-28"],
])("at %s free history starts on the Tokyo date %s", (instant, expectedDate) => {
  expect(getEntitlements(null, new Date(instant)).historyStartDate).toBe(expectedDate);
});
