/** Turns a statement's match into the writes that it needs. Pure. */
import { isDerivedId, type MatchableRow } from "./matching/identity";
import type { StatementMatch } from "./matching/match-statement";
import type { StoredRow } from "./matching/stored-rows";

export interface Revision {
  stored: StoredRow;
  incoming: MatchableRow;
  /** False if only the bank's id changed. */
  isVisible: boolean;
}

export interface IngestPlan {
  newRows: MatchableRow[];
  revisions: Revision[];
  /** Rows of earlier uploads that this statement lists with the same values. */
  relistedUploadRows: StoredRow[];
  /** Visible pending rows that a sync no longer lists. */
  missingPendingRows: StoredRow[];
}

function hasNewId(stored: StoredRow, incoming: MatchableRow): boolean {
  return incoming.usableId !== null && incoming.usableId !== stored.usableId;
}

export function planIngest(
  storedRows: StoredRow[],
  { pairs, newRows }: StatementMatch,
  { isSync }: { isSync: boolean },
): IngestPlan {
  const revisions: Revision[] = [];
  const relistedUploadRows: StoredRow[] = [];
  for (const [stored, incoming] of pairs) {
    // A posted row never returns to its pending form.
    if (incoming.pending && !stored.pending) continue;
    const isVisible =
      incoming.contentKey !== stored.contentKey ||
      incoming.pending !== stored.pending ||
      stored.isHidden;
    if (isVisible || hasNewId(stored, incoming)) revisions.push({ stored, incoming, isVisible });
    if (!isVisible && stored.uploadId !== null) relistedUploadRows.push(stored);
  }
  const missingPendingRows = storedRows.filter(
    (row) => isSync && row.pending && !row.isHidden && !pairs.has(row),
  );
  return { newRows, revisions, relistedUploadRows, missingPendingRows };
}

/** A revised row takes the bank's new id, and a derived id follows the row's content. */
export function getIdColumns(
  { stored, incoming }: Revision,
  allocateExternalId: (row: MatchableRow) => string,
) {
  const isDerivedIdStale =
    isDerivedId(stored.externalId) && incoming.contentKey !== stored.contentKey;
  const needsExternalId = hasNewId(stored, incoming) || isDerivedIdStale;
  return {
    id: stored.id,
    externalId: needsExternalId ? allocateExternalId(incoming) : stored.externalId,
    rawId: incoming.usableId === null ? stored.rawId : incoming.rawId,
  };
}
