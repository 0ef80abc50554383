import { toEpochDay } from "@tsuzuri/shared";
import { hash } from "node:crypto";
import { memoize } from "../../common/collections";
import { mapInSteps, type Resumable } from "../../common/resumable";
import type { Statement, StatementRow } from "../../statements/statement";

const DERIVED_ID_PREFIX = "derived:";
/** Keeps an id within the size of an index entry. */
const MAX_ID_LENGTH = 200;
const TEXT_HASH_LENGTH = 12;

export interface MatchableRow extends StatementRow {
  day: number;
  /** `rawId`, unless it is blank, repeated or numbered anew in each export. */
  usableId: string | null;
  identityText: string;
  /** Equal for rows with the same date, amount and text. */
  contentKey: string;
}

/** Derived ids and content keys are stored, so the result for a given text must never change. */
function foldIdentityText(description: string): string {
  return description
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\s\-\u2010-\u2015\u2212\u30fc]/g, "");
}

/** Creates the function that adds the matching keys to the rows of one batch. */
export function createRowKeyBuilder() {
  const getDay = memoize(toEpochDay);
  const getIdentityText = memoize(foldIdentityText);
  return (row: StatementRow, usableId: string | null): MatchableRow => {
    const { rawId, date, amount, description, pending } = row;
    const identityText = getIdentityText(description);
    const contentKey = [date, amount, identityText].join("|");
    const day = getDay(date);
    return { rawId, date, amount, description, pending, day, usableId, identityText, contentKey };
  };
}

export function isDerivedId(externalId: string): boolean {
  return externalId.startsWith(DERIVED_ID_PREFIX);
}

export function parseRawId(rawId: string | null): string | null {
  const id = rawId?.trim() ?? "";
  return id === "" || id.length > MAX_ID_LENGTH || isDerivedId(id) ? null : id;
}

function findRepeatedIds(rows: StatementRow[]): Set<string | null> {
  const seenIds = new Set<string | null>();
  const repeatedIds = new Set<string | null>();
  for (const row of rows) {
    const id = parseRawId(row.rawId);
    (seenIds.has(id) ? repeatedIds : seenIds).add(id);
  }
  return repeatedIds;
}

/** An id that a pending row shares only with a posted row is not treated as repeated. */
export function prepareIncomingRows({ rows, hasStableIds }: Statement): Resumable<MatchableRow[]> {
  const addKeys = createRowKeyBuilder();
  if (!hasStableIds) return mapInSteps(rows, (row) => addKeys(row, null));
  const repeatedPendingIds = findRepeatedIds(rows.filter((row) => row.pending));
  const repeatedPostedIds = findRepeatedIds(rows.filter((row) => !row.pending));
  return mapInSteps(rows, (row) => {
    const id = parseRawId(row.rawId);
    return addKeys(row, (row.pending ? repeatedPendingIds : repeatedPostedIds).has(id) ? null : id);
  });
}

/**
 * Creates the function that gives a row its `externalId`: the bank's id if that is usable and not
 * in `takenIds`, or else one derived from date, amount, text and occurrence number.
 */
export function createExternalIdAllocator(subAccountId: string, takenIds: Set<string>) {
  const hashText = memoize((identityText: string) =>
    hash("sha256", subAccountId + identityText, "base64url").slice(0, TEXT_HASH_LENGTH),
  );
  const lastOccurrences = new Map<string, number>();

  return (row: MatchableRow): string => {
    if (row.usableId !== null && !takenIds.has(row.usableId)) {
      takenIds.add(row.usableId);
      return row.usableId;
    }
    const stem = `${DERIVED_ID_PREFIX}${row.date}:${row.amount}:${hashText(row.identityText)}:`;
    let occurrence = (lastOccurrences.get(row.contentKey) ?? 0) + 1;
    while (takenIds.has(stem + occurrence)) occurrence++;
    lastOccurrences.set(row.contentKey, occurrence);
    return stem + occurrence;
  };
}
