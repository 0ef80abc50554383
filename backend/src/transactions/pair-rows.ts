import { forEachInSteps } from "../common/resumable";

/** Bounds the work for one row, so that thousands of equal rows on one day stay linear. */
const MAX_CANDIDATES_PER_DAY = 20;

type PairingKey = string | number;

interface DatedRow {
  /** Days since 1970-01-01. */
  day: number;
}

export interface PairingPass<Left, Right> {
  /** Only rows with equal keys pair. A row whose key is null takes no part in the pass. */
  getKey: (row: Left | Right) => PairingKey | null;
  /** The allowed values of `right.day - left.day`, most preferred first. */
  dayOffsets: readonly number[];
  canPair?: (left: Left, right: Right) => boolean;
}

/** Lists 0 up to `daysAfter`, then -1 down to `-daysBefore`. */
export function listDayOffsets({ daysBefore = 0, daysAfter = 0 }): number[] {
  return [
    ...Array.from({ length: daysAfter + 1 }, (_, index) => index),
    ...Array.from({ length: daysBefore }, (_, index) => -1 - index),
  ];
}

/** Each bucket is in reverse order, so that removing its earliest row takes constant time. */
function* indexRows<Row extends DatedRow>(rows: Row[], getKey: (row: Row) => PairingKey | null) {
  const bucketsByDay = new Map<number, Map<PairingKey | null, Row[]>>();
  yield* forEachInSteps(rows.toReversed(), (row) => {
    const key = getKey(row);
    if (key === null) return;
    const buckets = bucketsByDay.get(row.day) ?? new Map<PairingKey | null, Row[]>();
    bucketsByDay.set(row.day, buckets);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(row);
    else buckets.set(key, [row]);
  });
  return bucketsByDay;
}

function takeEarliest<Row>(bucket: Row[], isAccepted: (row: Row) => boolean): Row | undefined {
  const lastIndex = Math.max(0, bucket.length - MAX_CANDIDATES_PER_DAY);
  for (let index = bucket.length - 1; index >= lastIndex; index--) {
    const row = bucket[index];
    if (row && isAccepted(row)) return bucket.splice(index, 1)[0];
  }
  return undefined;
}

/**
 * Pairs rows one to one. Each pass, and each day offset within it, finishes over all the rows
 * before the next starts, so a weak match never takes a row from a strong one. Ties follow the
 * order of the input.
 */
export function* pairRows<Left extends DatedRow, Right extends DatedRow>(
  leftRows: Left[],
  rightRows: Right[],
  passes: PairingPass<Left, Right>[],
) {
  const pairs = new Map<Left, Right>();
  const pairedRight = new Set<Right>();
  let unpairedLeft = leftRows;
  let unpairedRight = rightRows;

  for (const { getKey, dayOffsets, canPair } of passes) {
    if (unpairedLeft.length === 0 || unpairedRight.length === 0) break;
    const bucketsByDay = yield* indexRows(unpairedRight, getKey);
    if (bucketsByDay.size === 0) continue;
    for (const dayOffset of dayOffsets) {
      yield* forEachInSteps(unpairedLeft, (left) => {
        const bucket = bucketsByDay.get(left.day + dayOffset)?.get(getKey(left));
        if (!bucket || pairs.has(left)) return;
        const right = takeEarliest(bucket, (candidate) => canPair?.(left, candidate) ?? true);
        if (!right) return;
        pairs.set(left, right);
        pairedRight.add(right);
      });
    }
    unpairedLeft = unpairedLeft.filter((row) => !pairs.has(row));
    unpairedRight = unpairedRight.filter((row) => !pairedRight.has(row));
  }
  return { pairs, unpairedLeft, unpairedRight };
}
