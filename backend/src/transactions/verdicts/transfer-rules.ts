/** Rules for an outflow and an inflow that are one move between the user's own accounts. */
import {
  hasTransferCategory,
  isCountedByUser,
  namesAccountOf,
  namesAnyBrand,
  type Candidate,
} from "./candidates";
import type { PairRule } from "./pair-rule";
import { isSameParty } from "./wording";

const TRANSFER_WINDOW = { daysBefore: 0, daysAfter: 5 };
/** A wallet or a card is credited at once, but its funding account may post after a weekend. */
const FUNDING_WINDOW = { daysBefore: 3, daysAfter: 5 };

const isFunding = (row: Candidate) => ["top_up", "card_payment"].includes(row.categoryId);
const isUncategorised = (row: Candidate) => row.categoryId === "uncategorised";
const isOnBank = (row: Candidate) => row.account?.type === "bank";
const isOnCard = (row: Candidate) => row.account?.kind === "card";

/** A learned category is the user's own rule, and a guess does not overrule it either. */
function isOpenToGuess(row: Candidate): boolean {
  const isCountedByRule = row.isCategoryLearned && !hasTransferCategory(row) && !isFunding(row);
  return row.account !== null && !isCountedByUser(row) && !isCountedByRule;
}

function mayBeTransferLeg(row: Candidate): boolean {
  if (!isOpenToGuess(row)) return false;
  if (hasTransferCategory(row) || isFunding(row)) return true;
  if (isUncategorised(row)) return !isOnCard(row);
  // The account holder's name can look like a shop's.
  return (
    isOnBank(row) && !["salary", "fees"].includes(row.categoryId) && row.getWording().isRemittance
  );
}

function mayBeFundingCredit(row: Candidate): boolean {
  return row.amount > 0 && isOpenToGuess(row) && (hasTransferCategory(row) || isUncategorised(row));
}

function getParty(leg: Candidate, otherLeg: Candidate): string {
  return leg.getReference(otherLeg.account).party;
}

/** Whether `leg` names a third institution, linked or not, which `otherLeg` does not. */
function pointsElsewhere(leg: Candidate, otherLeg: Candidate): boolean {
  const { namesOtherAccount, namesThirdInstitution, party } = leg.getReference(otherLeg.account);
  return !namesOtherAccount && namesThirdInstitution && party !== getParty(otherLeg, leg);
}

function namesOtherAccount(outflow: Candidate, inflow: Candidate): boolean {
  const namesPayee = namesAccountOf(outflow, inflow);
  const namesPayer = namesAccountOf(inflow, outflow);
  if ((namesPayee && !isOnBank(inflow)) || (namesPayer && !isOnBank(outflow))) return true;
  if (!namesPayee && !namesPayer) return false;
  // Other people use the same bank, so the legs must not name two different people.
  const [payee, payer] = [getParty(outflow, inflow), getParty(inflow, outflow)];
  return payee === "" || payer === "" || isSameParty(payee, payer);
}

function namesSameParty(outflow: Candidate, inflow: Candidate): boolean {
  return isSameParty(getParty(outflow, inflow), getParty(inflow, outflow));
}

/** Whether `leg` says that it is an own transfer, and nothing in `otherLeg` contradicts that. */
function declaresOwnTransfer(leg: Candidate, otherLeg: Candidate): boolean {
  const [wording, otherWording] = [leg.getWording(), otherLeg.getWording()];
  const isOtherTransfer = otherWording.isRemittance || otherWording.isBookTransfer;
  if (wording.isSelfAddressed && (isOtherTransfer || otherWording.isSelfAddressed)) return true;
  if (leg.categoryId === "own_transfer") {
    const isSameLogin = leg.account?.accountId === otherLeg.account?.accountId;
    return isSameLogin || (isOtherTransfer && otherWording.names === "");
  }
  return [wording, otherWording].every(({ isBookTransfer, names }) => isBookTransfer && !names);
}

const TOP_UP_RULE: PairRule = {
  verdict: "top_up",
  selectRow: (row) => row.amount < 0 && isOpenToGuess(row),
  selectCounterpart: (row) => row.account?.type === "emoney" && mayBeFundingCredit(row),
  window: FUNDING_WINDOW,
  conditions: [
    (outflow, credit) => outflow.categoryId === "top_up" && namesAccountOf(outflow, credit),
    (outflow) => outflow.categoryId === "top_up" && !namesAnyBrand(outflow),
    (outflow, credit) => hasTransferCategory(credit) && namesAccountOf(outflow, credit),
  ],
};

const CARD_REPAYMENT_RULE: PairRule = {
  verdict: "card_bill",
  selectRow: (row) => row.amount < 0 && mayBeTransferLeg(row),
  selectCounterpart: (row) => row.account?.type === "credit_card" && mayBeFundingCredit(row),
  window: FUNDING_WINDOW,
  conditions: [
    (bill, credit) =>
      namesAccountOf(bill, credit) &&
      (hasTransferCategory(credit) || credit.getWording().isRepayment),
  ],
};

const OWN_TRANSFER_RULE: PairRule = {
  verdict: "transfer",
  selectRow: (row) => row.amount < 0 && row.categoryId !== "card_payment" && mayBeTransferLeg(row),
  selectCounterpart: (row) => row.amount > 0 && mayBeTransferLeg(row),
  window: TRANSFER_WINDOW,
  conditions: [
    namesOtherAccount,
    namesSameParty,
    (outflow: Candidate, inflow: Candidate) =>
      declaresOwnTransfer(outflow, inflow) || declaresOwnTransfer(inflow, outflow),
  ].map(
    (condition) => (outflow, inflow) =>
      condition(outflow, inflow) &&
      !pointsElsewhere(outflow, inflow) &&
      !pointsElsewhere(inflow, outflow),
  ),
};

export const TRANSFER_RULES = [TOP_UP_RULE, CARD_REPAYMENT_RULE, OWN_TRANSFER_RULE];

/** Legs that agree only in amount and date, of which at least one is still counted. */
export const TRANSFER_SUGGESTION_RULE: PairRule = {
  verdict: "transfer",
  selectRow: (row) =>
    row.amount < 0 && row.account !== null && (isFunding(row) || mayBeTransferLeg(row)),
  selectCounterpart: OWN_TRANSFER_RULE.selectCounterpart,
  window: TRANSFER_WINDOW,
  conditions: [
    (outflow, inflow) =>
      !(hasTransferCategory(outflow) && hasTransferCategory(inflow)) &&
      (outflow.categoryId !== "card_payment" || isOnCard(inflow)) &&
      !pointsElsewhere(outflow, inflow),
  ],
};
