/** Decides which rows of a statement the ledger already has. Pure, and one to one. */
import type { Statement } from "../../statements/statement";
import { groupBy, memoize } from "../../common/collections";
import type { Resumable } from "../../common/resumable";
import { createMerchantComparer, type MerchantComparer } from "../merchant-comparison";
import { pairRows, type PairingPass } from "../pair-rows";
import { areIdsRenumbered, createIdPass } from "./id-pass";
import { isDerivedId, prepareIncomingRows, type MatchableRow } from "./identity";
import {
  createReplacementPasses,
  createSettlementPasses,
  createStalePendingPasses,
  type PostedForm,
} from "./pending-passes";
import type { StoredRow } from "./stored-rows";

const SAME_DAY = [0];

export interface StatementMatch {
  /** Each stored row that the statement lists, with the form in which it lists it. */
  pairs: Map<StoredRow, MatchableRow>;
  newRows: MatchableRow[];
  /** Each unlisted pending row whose posted form was stored while the bank listed both. */
  postedFormsByPendingRow: Map<StoredRow, StoredRow>;
}

interface MatchContext extends MerchantComparer {
  /** A sync downloads whole days, but a file can be cut within its first or last day. */
  isWholeDay: (date: string) => boolean;
  /** Whether the statement has a row for every amount that the ledger has posted on the day. */
  listsAllAmounts: (day: number) => boolean;
}

function createDayCheck(storedRows: StoredRow[], incomingRows: MatchableRow[]) {
  const storedByDay = groupBy(storedRows, (row) => row.day);
  const incomingByDay = groupBy(incomingRows, (row) => row.day);
  return memoize((day: number) => {
    const incomingByAmount = groupBy(incomingByDay.get(day) ?? [], (row) => row.amount);
    const postedRows = (storedByDay.get(day) ?? []).filter((row) => !row.pending);
    return [...groupBy(postedRows, (row) => row.amount)].every(
      ([amount, rows]) => rows.length <= (incomingByAmount.get(amount)?.length ?? 0),
    );
  });
}

function hasTwoBankIds(stored: StoredRow, incoming: MatchableRow): boolean {
  return incoming.usableId !== null && !isDerivedId(stored.externalId);
}

function createContentPasses(context: MatchContext): PairingPass<StoredRow, MatchableRow>[] {
  const { isWholeDay, listsAllAmounts } = context;
  const showsDayInFull = ({ date, day }: MatchableRow) => isWholeDay(date) || listsAllAmounts(day);
  return [
    {
      getKey: (row) => row.usableId,
      dayOffsets: SAME_DAY,
      canPair: (stored, incoming) => stored.contentKey === incoming.contentKey,
    },
    // Content comes before the id alone, because ids may have shifted to other rows.
    {
      getKey: (row) => (row.pending ? `pending|${row.contentKey}` : row.contentKey),
      dayOffsets: SAME_DAY,
      canPair: (stored, incoming) => !hasTwoBankIds(stored, incoming) || showsDayInFull(stored),
    },
  ];
}

/** Pairs a posted row that is missing from its day with a row of equal amount and other text. */
function createRewordingPasses(context: MatchContext): PairingPass<StoredRow, MatchableRow>[] {
  const { isWholeDay, listsAllAmounts, isRespelling, mayBeSameMerchant } = context;
  const mayBeReworded = (stored: StoredRow, incoming: MatchableRow) =>
    !hasTwoBankIds(stored, incoming) &&
    isWholeDay(stored.date) &&
    mayBeSameMerchant(stored, incoming);
  return [isRespelling, mayBeReworded].map((isReworded) => ({
    getKey: (row) => (row.pending ? null : row.amount),
    dayOffsets: SAME_DAY,
    canPair: (stored, incoming) => listsAllAmounts(stored.day) && isReworded(stored, incoming),
  }));
}

/** Drops each pending row that the statement also lists as posted under the same id. */
function* dropSupersededRows(rows: MatchableRow[], comparer: MerchantComparer) {
  const pendingRows = rows.filter((row) => row.pending);
  const postedRows = rows.filter((row) => !row.pending);
  const { pairs } = yield* pairRows(pendingRows, postedRows, [
    createIdPass(comparer, { canDateMove: true }),
  ]);
  return rows.filter((row) => !pairs.has(row));
}

function listPostedForms(
  storedRows: StoredRow[],
  pairs: StatementMatch["pairs"],
  newRows: MatchableRow[],
) {
  const storedForms = storedRows.map((stored): PostedForm => {
    const incoming = pairs.get(stored);
    const pendingFormKey = stored.pending ? stored.contentKey : stored.pendingFormKey;
    return { ...(incoming ?? stored), pendingFormKey, isStored: true, isListed: !!incoming };
  });
  const newForms = newRows.map((row): PostedForm => ({
    ...row,
    pendingFormKey: null,
    isStored: false,
    isListed: true,
  }));
  return [...storedForms, ...newForms].filter((row) => !row.pending);
}

export function* matchStatement(
  storedRows: StoredRow[],
  statement: Statement,
  { isSync }: { isSync: boolean },
): Resumable<StatementMatch> {
  const comparer = createMerchantComparer();
  const listedRows = yield* prepareIncomingRows(statement);
  const incomingRows = yield* dropSupersededRows(listedRows, comparer);
  const listsAllAmounts = createDayCheck(storedRows, incomingRows);
  const { period } = statement;
  const isWholeDay = (date: string) => isSync || (date !== period?.from && date !== period?.to);
  const context = { ...comparer, isWholeDay, listsAllAmounts };

  const known = yield* pairRows(storedRows, incomingRows, [
    ...createContentPasses(context),
    createIdPass(comparer, { canDateMove: !areIdsRenumbered(storedRows, incomingRows) }),
    ...createRewordingPasses(context),
  ]);
  const settled = yield* pairRows(
    known.unpairedLeft.filter((row) => row.pending),
    known.unpairedRight,
    createSettlementPasses(comparer, isSync),
  );
  const { pairs } = known;
  for (const [stored, incoming] of settled.pairs) pairs.set(stored, incoming);
  const newRows = settled.unpairedRight;

  const newPendingRows = newRows.filter((row) => row.pending);
  const postedForms = newPendingRows.length > 0 ? listPostedForms(storedRows, pairs, newRows) : [];
  const stale = yield* pairRows(newPendingRows, postedForms, createStalePendingPasses(comparer));
  const replaced = yield* pairRows(
    settled.unpairedLeft.filter((row) => isSync && !row.isHidden),
    storedRows.filter((row) => !row.pending && row.pendingFormKey === null),
    createReplacementPasses(comparer),
  );
  return {
    pairs,
    newRows: newRows.filter((row) => !stale.pairs.has(row)),
    postedFormsByPendingRow: replaced.pairs,
  };
}
