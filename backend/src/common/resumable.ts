/** Lets a long computation share the event loop, so that other requests and jobs keep running. */
import { setImmediate } from "node:timers/promises";

/** A request takes several turns of the event loop, and may wait for one slice in each. */
const SLICE_DURATION_MS = 5;
/** How many rows a computation handles between two `yield`s. */
export const ROWS_PER_STEP = 500;

/** A pure computation that yields wherever it may be suspended. Compose them with `yield*`. */
export type Resumable<Result = void> = Generator<void, Result>;

export function runToCompletion<Result>(computation: Resumable<Result>): Result {
  for (;;) {
    const step = computation.next();
    if (step.done) return step.value;
  }
}

export async function runInSlices<Result>(computation: Resumable<Result>): Promise<Result> {
  let sliceStartTime = performance.now();
  for (;;) {
    const step = computation.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) continue;
    await setImmediate();
    sliceStartTime = performance.now();
  }
}

export function* forEachInSteps<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => unknown,
): Resumable {
  let itemCount = 0;
  for (const item of items) {
    visit(item);
    if (++itemCount % ROWS_PER_STEP === 0) yield;
  }
}

export function* mapInSteps<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result,
): Resumable<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(items, (item) => results.push(convert(item)));
  return results;
}
