/** Runs the matcher without a database, so that thousands of histories take seconds. */
import fc from "fast-check";
import { expect, test } from "vitest";
import { runToCompletion } from "../../common/resumable";
import { getIdColumns, planIngest } from "../ingest-plan";
import { createExternalIdAllocator, createRowKeyBuilder, parseRawId } from "../matching/identity";
import { matchStatement } from "../matching/match-statement";
import {
  historyArbitrary,
  listStatementRows,
  rangesArbitrary,
  toSortedLines,
} from "./generated-history";

const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 2000 };
const PROPERTY_TIMEOUT_MS = 120_000;

function createStatement(rows) {
  return {
    rows: rows.map((row) => ({ ...row, rawId: row.id, pending: false })),
    hasStableIds: true,
    period: rows.length > 0 ? { from: rows[0].date, to: rows.at(-1).date } : null,
    balances: [],
    omissions: [],
  };
}

/** Returns the stored rows after the writes that `statement` calls for. */
function applyStatement(storedRows, statement, options) {
  const plan = planIngest(
    storedRows,
    runToCompletion(matchStatement(storedRows, statement, options)),
    options,
  );
  const takenIds = new Set<string>(storedRows.map((row) => row.externalId));
  const allocateId = createExternalIdAllocator("sub-account", takenIds);
  for (const revision of plan.revisions) {
    Object.assign(revision.stored, revision.incoming, getIdColumns(revision, allocateId));
  }
  const addedRows = plan.newRows.map((row) => ({
    ...row,
    externalId: allocateId(row),
    isHidden: false,
  }));
  const addKeys = createRowKeyBuilder();
  return [...storedRows, ...addedRows].map((row) => ({
    ...row,
    ...addKeys(row, parseRawId(row.rawId)),
  }));
}

test.each([
  ["uploads", { isSync: false }],
  ["syncs", { isSync: true }],
])(
  "overlapping %s in any order, with any kind of id, give the true history",
  (_name, options) => {
    fc.assert(
      fc.property(historyArbitrary, rangesArbitrary, (history, ranges) => {
        const storedRows = ranges
          .map((range, index) => createStatement(listStatementRows(history, range, index)))
          .reduce((rows, statement) => applyStatement(rows, statement, options), []);

        expect(toSortedLines(storedRows)).toEqual(toSortedLines(history));
      }),
      PROPERTY_OPTIONS,
    );
  },
  PROPERTY_TIMEOUT_MS,
);
