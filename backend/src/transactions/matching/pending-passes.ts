import type { MerchantComparer } from "../merchant-comparison";
import { listDayOffsets, type PairingPass } from "../pair-rows";
import type { MatchableRow } from "./identity";
import { HIDDEN_ROW_RETENTION_DAYS, MAX_DATE_SHIFT_DAYS, type StoredRow } from "./stored-rows";

export const MAX_AMOUNT_SHIFT_PERCENT = 20;
/** Tried in this order, so that a pending row settles as the nearest amount. */
const AMOUNT_SHIFT_STEPS_PERCENT = [2, 8, MAX_AMOUNT_SHIFT_PERCENT];

const SAME_DAY_OR_LATER = listDayOffsets({ daysAfter: MAX_DATE_SHIFT_DAYS });
export const NEAREST_DAY_FIRST = SAME_DAY_OR_LATER.flatMap((days) => (days ? [days, -days] : [0]));

const getAmount = (row: MatchableRow) => row.amount;
const getDirection = (row: MatchableRow) => Math.sign(row.amount);

export function isAmountWithin(earlier: MatchableRow, later: MatchableRow, percent: number) {
  return Math.abs(later.amount - earlier.amount) * 100 <= Math.abs(earlier.amount) * percent;
}

function createAmountSteps<Pending extends MatchableRow, Posted extends MatchableRow>(
  dayOffsets: number[],
  canPair: (pendingRow: Pending, postedRow: Posted) => boolean,
): PairingPass<Pending, Posted>[] {
  return AMOUNT_SHIFT_STEPS_PERCENT.map((percent) => ({
    getKey: getDirection,
    dayOffsets,
    canPair: (pendingRow, postedRow) =>
      isAmountWithin(pendingRow, postedRow, percent) && canPair(pendingRow, postedRow),
  }));
}

/**
 * Pairs a stored pending row with its later form. A sync lists every pending row, so one that it
 * omits has settled or was cancelled. A file says nothing of the kind and needs a closer match.
 */
export function createSettlementPasses(
  { isSameMerchant, mayBeSameMerchant }: MerchantComparer,
  isSync: boolean,
): PairingPass<MatchableRow, MatchableRow>[] {
  const dayOffsets = isSync ? NEAREST_DAY_FIRST : SAME_DAY_OR_LATER;
  const isLaterForm = (stored: MatchableRow, incoming: MatchableRow) =>
    (!incoming.pending || (isSync && incoming.day === stored.day)) &&
    isSameMerchant(stored, incoming);
  const mayBePostedForm = (stored: MatchableRow, incoming: MatchableRow) =>
    !incoming.pending && mayBeSameMerchant(stored, incoming);

  const closePasses = [
    // A hotel or a pre-order can post weeks later, which only an unchanged id shows.
    {
      getKey: (row: MatchableRow) => row.usableId,
      dayOffsets: listDayOffsets({ daysAfter: HIDDEN_ROW_RETENTION_DAYS }),
      canPair: (stored: MatchableRow, incoming: MatchableRow) =>
        isAmountWithin(stored, incoming, MAX_AMOUNT_SHIFT_PERCENT) && isLaterForm(stored, incoming),
    },
    { getKey: getAmount, dayOffsets, canPair: isLaterForm },
    ...createAmountSteps(dayOffsets, isLaterForm),
    { getKey: getAmount, dayOffsets, canPair: mayBePostedForm },
  ];
  return isSync ? [...closePasses, ...createAmountSteps(dayOffsets, mayBePostedForm)] : closePasses;
}

/** Pairs a pending row that is no longer listed with a posted row that was stored after it. */
export function createReplacementPasses({ isSameMerchant }: MerchantComparer) {
  return createAmountSteps<StoredRow, StoredRow>(
    SAME_DAY_OR_LATER,
    (row, posted) => posted.sequence > row.sequence && isSameMerchant(row, posted),
  );
}

export interface PostedForm extends MatchableRow {
  /** The content key of the pending row that this row has already settled. */
  pendingFormKey: string | null;
  /** The ledger had the row before this statement. */
  isStored: boolean;
  /** This statement lists the row. */
  isListed: boolean;
}

/** Pairs an incoming pending row with a posted row of the same payment, which makes it stale. */
export function createStalePendingPasses({
  isSameMerchant,
  mayBeSameMerchant,
}: MerchantComparer): PairingPass<MatchableRow, PostedForm>[] {
  // A pending row that is dated after a posted row is another payment.
  const dayOffsets = SAME_DAY_OR_LATER;
  return [
    {
      getKey: (row) => ("pendingFormKey" in row ? row.pendingFormKey : row.contentKey),
      dayOffsets: NEAREST_DAY_FIRST,
    },
    {
      getKey: getAmount,
      dayOffsets,
      canPair: (row, posted) => posted.pendingFormKey === null && isSameMerchant(row, posted),
    },
    ...createAmountSteps<MatchableRow, PostedForm>(
      dayOffsets,
      (row, posted) =>
        posted.pendingFormKey === null && posted.isStored && isSameMerchant(row, posted),
    ),
    {
      getKey: getAmount,
      dayOffsets,
      canPair: (row, posted) =>
        posted.pendingFormKey === null &&
        posted.isStored &&
        (!posted.isListed || row.day < posted.day) &&
        mayBeSameMerchant(row, posted),
    },
  ];
}
