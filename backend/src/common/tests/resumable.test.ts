import { expect, test } from "vitest";
import { mapInSteps, ROWS_PER_STEP, runInSlices, runToCompletion } from "../resumable";

test("mapInSteps gives the result of Array.map across several steps", () => {
  const numbers = Array.from({ length: 2 * ROWS_PER_STEP + 1 }, (_, index) => index);

  expect(runToCompletion(mapInSteps(numbers, String))).toEqual(numbers.map(String));
});

test("a timer fires while runInSlices runs a computation", async () => {
  let hasTimerFired = false;
  setTimeout(() => (hasTimerFired = true));
  function* waitForTimer() {
    for (let stepCount = 0; stepCount < 10_000_000 && !hasTimerFired; stepCount++) yield;
    return hasTimerFired;
  }

  expect(await runInSlices(waitForTimer())).toBe(true);
});
