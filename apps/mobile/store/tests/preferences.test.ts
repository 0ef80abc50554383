import { expect, test } from "vitest";
import { entryQueued } from "../entry-queue";
import { DEFAULT_CATEGORY_IDS, preferencesSlice } from "../preferences";

function reduceQueuedInflow(fields) {
  const entry = { id: "entry-1", date: "2027-01-07", amount: 2980, ...fields };
  return preferencesSlice.reducer(undefined, entryQueued({ userId: "user-1", entry }));
}

test("an income entry sets the last inflow category", () => {
  expect(reduceQueuedInflow({ categoryId: "salary" }).lastInflowCategoryId).toBe("salary");
});

test("a refund slip does not set the last inflow category", () => {
  const receipt = { lines: [], ocrConfidence: 0.5 };

  const preferences = reduceQueuedInflow({ categoryId: "daily_goods", receipt });

  expect(preferences.lastInflowCategoryId).toBe(DEFAULT_CATEGORY_IDS.inflow);
});
