/** Rules for one purchase that two accounts list. The account nearer to the shop keeps it. */
import type { InstitutionType } from "@tsuzuri/shared";
import type { MerchantComparer } from "../merchant-comparison";
import { hasTransferCategory, namesAccountOf, namesAnyBrand, type Candidate } from "./candidates";
import type { PairRule } from "./pair-rule";

/** A carrier collects a month's charges by the end of the next month. */
export const CARRIER_BILL_WINDOW = { daysBefore: 31, daysAfter: 5 };

function isOn(row: Candidate, ...types: InstitutionType[]): boolean {
  return row.account !== null && types.includes(row.account.type);
}

function isPurchaseOrRefund(row: Candidate): boolean {
  return !hasTransferCategory(row) && row.categoryId !== "card_payment";
}

function mayFundPurchase(row: Candidate): boolean {
  return isOn(row, "bank", "credit_card", "debit_card", "mobile") && isPurchaseOrRefund(row);
}

/** A debit card's name starts with a name of its bank, as in みずほJCBデビット. */
function isAtIssuingBank(row: Candidate, purchase: Candidate): boolean {
  const [bankNames = [], cardNames = []] = [row.account?.names, purchase.account?.names];
  return cardNames.some((cardName) => bankNames.some((name) => cardName.startsWith(name)));
}

function hasUnknownPayee(row: Candidate): boolean {
  return row.categoryId === "uncategorised" && !row.getWording().isRemittance;
}

export function createDuplicateRules({ isSameMerchant, mayBeSameMerchant }: MerchantComparer) {
  const debitCard: PairRule = {
    verdict: "duplicate",
    selectRow: (row) => isOn(row, "bank"),
    selectCounterpart: (row) => isOn(row, "debit_card"),
    window: { daysBefore: 5, daysAfter: 3 },
    conditions: [
      isSameMerchant,
      (row, purchase) => row.getWording().isDebitCardUse && mayBeSameMerchant(row, purchase),
      (row, purchase) =>
        row.day === purchase.day && hasUnknownPayee(row) && isAtIssuingBank(row, purchase),
    ],
  };

  const wallet: PairRule = {
    verdict: "duplicate",
    selectRow: mayFundPurchase,
    // An online shop's order history repeats its card's rows as a wallet does.
    selectCounterpart: (row) => isOn(row, "emoney", "other") && isPurchaseOrRefund(row),
    window: { daysBefore: 5, daysAfter: 1 },
    conditions: [
      (row, purchase) => namesAccountOf(row, purchase) && isSameMerchant(row, purchase),
      (row, purchase) => namesAccountOf(row, purchase) && mayBeSameMerchant(row, purchase),
      (row, purchase) =>
        row.day === purchase.day && !namesAnyBrand(row) && isSameMerchant(row, purchase),
    ],
  };

  const carrier: PairRule = {
    verdict: "duplicate",
    selectRow: (row) => !isOn(row, "mobile") && mayFundPurchase(row),
    selectCounterpart: (row) => isOn(row, "mobile") && isPurchaseOrRefund(row),
    window: CARRIER_BILL_WINDOW,
    conditions: [
      namesAccountOf,
      (row, charge) => row.day === charge.day && isSameMerchant(row, charge),
    ],
  };

  const walletSuggestion: PairRule = {
    ...wallet,
    window: { daysBefore: 2, daysAfter: 0 },
    conditions: [isSameMerchant],
  };

  const debitCardSuggestion: PairRule = {
    ...debitCard,
    window: { daysBefore: 0, daysAfter: 0 },
    conditions: [hasUnknownPayee],
  };

  const entrySuggestion: PairRule = {
    verdict: "duplicate",
    selectRow: (row) => row.account === null && !hasTransferCategory(row),
    selectCounterpart: (row) => row.account !== null && isPurchaseOrRefund(row),
    window: { daysBefore: 2, daysAfter: 7 },
    conditions: [(entry, row) => entry.categoryId === row.categoryId, () => true],
  };

  const suggestions = [entrySuggestion, walletSuggestion, debitCardSuggestion];
  return { debitCard, wallet, carrier, suggestions };
}
