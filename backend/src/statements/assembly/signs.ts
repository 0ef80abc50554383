import type { InstitutionType } from "@tsuzuri/shared";
import { negateYen } from "../cells/amount-cell";
import { describesTopUp, inferDirection } from "../cells/direction";
import type { DraftRow, SignConvention, StatementDraft } from "../draft";
import { StatementError } from "../statement";
import { type Entry, getBalanceChange } from "./entry";
import { arePurchasesNegative } from "./purchase-sign";

type SignedAmount = Pick<Entry, "amount" | "signCertainty">;

/** Accounts whose statements list charges rather than movements of a balance. */
const BILLING_ACCOUNT_TYPES: InstitutionType[] = ["credit_card", "debit_card", "mobile"];
const PREPAID_ACCOUNT_TYPES: InstitutionType[] = ["emoney", "points"];

/** What the file as a whole shows about its use of signs. */
interface SignEvidence {
  accountType: InstitutionType;
  negativeCount: number;
  areOutflowsNegative: boolean;
  positiveOutflowCount: number;
}

/** True for a neutral amount column in a statement of card charges. */
function listsCharges(convention: SignConvention, accountType: InstitutionType): boolean {
  if (convention === "usage") return !PREPAID_ACCOUNT_TYPES.includes(accountType);
  return convention === "unspecified" && BILLING_ACCOUNT_TYPES.includes(accountType);
}

export function collectSignEvidence(
  { rows, billedAmount }: StatementDraft,
  accountType: InstitutionType,
): SignEvidence {
  const negativeRows = rows.filter((row) => row.printedAmount < 0);
  const isOutflow = (row: DraftRow) => row.direction === "outflow";
  const negativeOutflowCount = negativeRows.filter(isOutflow).length;
  const positiveOutflowCount = rows.filter((row) => row.printedAmount > 0 && isOutflow(row)).length;
  const chargeRows = rows.filter((row) => listsCharges(row.signConvention, accountType));
  return {
    accountType,
    negativeCount: negativeRows.length,
    areOutflowsNegative:
      negativeOutflowCount > positiveOutflowCount ||
      arePurchasesNegative(chargeRows, { accountType, billedAmount }),
    positiveOutflowCount,
  };
}

function resolveConvention(
  convention: SignConvention,
  evidence: SignEvidence,
): "directed" | "signed" | "charge" {
  const { accountType, negativeCount, positiveOutflowCount } = evidence;
  if (convention === "directed" || convention === "charge") return convention;
  if (convention === "signed") {
    return negativeCount === 0 && positiveOutflowCount > 0 ? "directed" : "signed";
  }

  if (evidence.areOutflowsNegative) return "signed";
  if (listsCharges(convention, accountType)) return "charge";
  return negativeCount > 0 && positiveOutflowCount === 0 ? "signed" : "directed";
}

function applyDirection(row: DraftRow, evidence: SignEvidence): SignedAmount {
  const { printedAmount } = row;
  const direction = row.direction ?? inferDirection(row.description);
  const signCertainty = row.direction ? "stated" : "assumed";
  if (direction === "inflow" || printedAmount === 0)
    return { amount: printedAmount, signCertainty };
  if (direction !== "outflow") return { amount: printedAmount, signCertainty: "unknown" };
  if (printedAmount > 0) return { amount: -printedAmount, signCertainty };

  // Some banks print every withdrawal negative. Among positive ones, a negative is a reversal.
  const isReversal = evidence.positiveOutflowCount > 0 && row.balance === null;
  return { amount: isReversal ? -printedAmount : printedAmount, signCertainty: "assumed" };
}

export function getSignedAmount(row: DraftRow, evidence: SignEvidence): SignedAmount {
  const convention = resolveConvention(row.signConvention, evidence);
  if (convention === "directed") return applyDirection(row, evidence);
  if (convention === "signed") return { amount: row.printedAmount, signCertainty: "stated" };
  // A top-up is a purchase on a card, but a credit in the wallet.
  const isTopUp =
    evidence.accountType === "emoney" && row.direction === null && describesTopUp(row.description);
  const isCredit = isTopUp || row.direction === "inflow" || row.direction === "reversal";
  const amount = isCredit ? Math.abs(row.printedAmount) : negateYen(row.printedAmount);
  return { amount, signCertainty: "assumed" };
}

/** Takes the signs that the file does not state from the running balance. `entries` are oldest first. */
export function confirmSigns(entries: Entry[]): void {
  entries.forEach((entry, index) => {
    if (entry.signCertainty === "stated") return;
    const change = getBalanceChange(entries[index - 1], entry);
    if (change !== null && Math.abs(change) === Math.abs(entry.amount)) {
      entry.amount = change;
    } else if (entry.signCertainty === "unknown") {
      throw new StatementError(
        "statement_unknown_direction",
        entry.row.lineNumber,
        "Nothing shows whether the amount is a deposit or a withdrawal. " +
          "Use separate 入金 and 出金 columns, or a signed 入出金額 column.",
      );
    }
  });
}
