/** Decides which rows of a statement the ledger already has. Pure, and one to one. */
import type { Statement } from "../../statements/statement";
import { groupBy, memoize } from "../../common/collections";
import { createMerchantComparer, type MerchantComparer } from "../merchant-comparison";
import { pairRows, type PairingPass } from "../pair-rows";
import { isDerivedId, prepareIncomingRows, type MatchableRow } from "./identity";
import {
  createReplacementPasses,
  createSettlementPasses,
  createStalePendingPasses,
  isAmountWithin,
  MAX_AMOUNT_SHIFT_PERCENT,
  NEAREST_DAY_FIRST,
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
  isSync: boolean;
  period: Statement["period"];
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

/** Whether two rows with one id are one payment. If not, the bank has reused the id. */
function isSamePayment(earlier: MatchableRow, later: MatchableRow, comparer: MerchantComparer) {
  if (Math.sign(earlier.amount) !== Math.sign(later.amount)) return false;
  const isSameDay = earlier.day === later.day;
  const isAmountNear = isAmountWithin(earlier, later, MAX_AMOUNT_SHIFT_PERCENT);
  const isEitherPending = earlier.pending || later.pending;
  if (comparer.isSameMerchant(earlier, later)) return isEitherPending || isSameDay || isAmountNear;
  return isEitherPending ? isAmountNear : isSameDay && earlier.amount === later.amount;
}

function createIdPass(comparer: MerchantComparer): PairingPass<MatchableRow, MatchableRow> {
  return {
    getKey: (row) => row.usableId,
    dayOffsets: NEAREST_DAY_FIRST,
    canPair: (earlier, later) => isSamePayment(earlier, later, comparer),
  };
}

function hasTwoBankIds(stored: StoredRow, incoming: MatchableRow): boolean {
  return incoming.usableId !== null && !isDerivedId(stored.externalId);
}

function createIdentityPasses(context: MatchContext): PairingPass<StoredRow, MatchableRow>[] {
  const { isSync, period, listsAllAmounts } = context;
  // A sync downloads whole days. A file can be cut in the middle of its first or last day.
  const showsDayInFull = ({ date, day }: MatchableRow) =>
    isSync || (date !== period?.from && date !== period?.to) || listsAllAmounts(day);
  return [
    {
      getKey: (row) => row.usableId,
      dayOffsets: SAME_DAY,
      canPair: (stored, incoming) => stored.contentKey === incoming.contentKey,
    },
    // Content comes before the id alone, because ids may have shifted to other rows.
    {
      getKey: (row) => row.contentKey,
      dayOffsets: SAME_DAY,
      canPair: (stored, incoming) =>
        stored.pending === incoming.pending &&
        (!hasTwoBankIds(stored, incoming) || showsDayInFull(stored)),
    },
    createIdPass(context),
  ];
}

/** Pairs a posted row that is missing from its day with a row of equal amount and other text. */
function createRewordingPasses(context: MatchContext): PairingPass<StoredRow, MatchableRow>[] {
  const { isSync, period, listsAllAmounts, isSameMerchant, mayBeSameMerchant } = context;
  const mayBeReworded = (stored: StoredRow, incoming: MatchableRow) =>
    !hasTwoBankIds(stored, incoming) &&
    (isSync || (stored.date !== period?.from && stored.date !== period?.to)) &&
    mayBeSameMerchant(stored, incoming);
  return [isSameMerchant, mayBeReworded].map((isReworded) => ({
    getKey: (row) => (row.pending ? null : row.amount),
    dayOffsets: SAME_DAY,
    canPair: (stored, incoming) => listsAllAmounts(stored.day) && isReworded(stored, incoming),
  }));
}

/** Drops each pending row that the statement also lists as posted under the same id. */
function dropSupersededRows(rows: MatchableRow[], comparer: MerchantComparer): MatchableRow[] {
  const pendingRows = rows.filter((row) => row.pending);
  const postedRows = rows.filter((row) => !row.pending);
  const { pairs } = pairRows(pendingRows, postedRows, [createIdPass(comparer)]);
  return rows.filter((row) => !pairs.has(row));
}

function listPostedForms(storedRows: StoredRow[], pairs: StatementMatch["pairs"], newRows: MatchableRow[]) {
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

export function matchStatement(
  storedRows: StoredRow[],
  statement: Statement,
  { isSync }: { isSync: boolean },
): StatementMatch {
  const comparer = createMerchantComparer();
  const incomingRows = dropSupersededRows(prepareIncomingRows(statement), comparer);
  const listsAllAmounts = createDayCheck(storedRows, incomingRows);
  const context = { ...comparer, isSync, period: statement.period, listsAllAmounts };

  const known = pairRows(storedRows, incomingRows, [
    ...createIdentityPasses(context),
    ...createRewordingPasses(context),
  ]);
  const settled = pairRows(
    known.unpairedLeft.filter((row) => row.pending),
    known.unpairedRight,
    createSettlementPasses(comparer, isSync),
  );
  const pairs = new Map([...known.pairs, ...settled.pairs]);
  const newRows = settled.unpairedRight;

  const newPendingRows = newRows.filter((row) => row.pending);
  const postedForms = newPendingRows.length > 0 ? listPostedForms(storedRows, pairs, newRows) : [];
  const stale = pairRows(newPendingRows, postedForms, createStalePendingPasses(comparer));
  const replaced = pairRows(
    settled.unpairedLeft.filter((row) => isSync && row.hiddenAt === null),
    storedRows.filter((row) => !row.pending && row.pendingFormKey === null),
    createReplacementPasses(comparer),
  );
  return {
    pairs,
    newRows: newRows.filter((row) => !stale.pairs.has(row)),
    postedFormsByPendingRow: replaced.pairs,
  };
}
