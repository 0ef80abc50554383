import { groupDigits, type SubAccountKind } from "@tsuzuri/shared";
import { createHash } from "node:crypto";
import type { BankLedger, BankTransaction, StandInLogin } from "./logins";

export interface BankSubAccount extends BankLedger {
  name: string;
  kind: SubAccountKind | "main";
  /** Seven digits, derived from the name so that it survives reordering. */
  accountNumber: string;
}

export interface BankRow extends BankTransaction {
  runningBalance: number | null;
}

function deriveAccountNumber(seed: string): string {
  return String(
    1_000_000 + (createHash("sha256").update(seed).digest().readUInt32BE() % 9_000_000),
  );
}

export function listSubAccounts(login: StandInLogin, mainName: string): BankSubAccount[] {
  const { balance, transactions, subAccounts } = login;
  return [
    { balance, transactions, name: mainName, kind: "main", accountNumber: "0451203" },
    ...subAccounts.map((subAccount, index) => {
      const namesakes = subAccounts.slice(0, index).filter(({ name }) => name === subAccount.name);
      const accountNumber = deriveAccountNumber(`${subAccount.name}:${namesakes.length}`);
      return { ...subAccount, accountNumber };
    }),
  ];
}

function compareDates(a: BankTransaction, b: BankTransaction): number {
  if (a.date === b.date) return 0;
  return a.date < b.date ? -1 : 1;
}

/** Returns every row, oldest first, with running balances that end at the ledger's balance. */
export function listRows({ balance, transactions }: BankLedger): BankRow[] {
  const total = transactions.reduce((sum, { amount }) => sum + amount, 0);
  let runningBalance = typeof balance === "number" ? balance - total : null;
  return transactions.toSorted(compareDates).map((transaction) => {
    if (runningBalance !== null) runningBalance += transaction.amount;
    return { ...transaction, runningBalance };
  });
}

export function listPostedRows({ balance, transactions }: BankLedger): BankRow[] {
  return listRows({ balance, transactions: transactions.filter(({ pending }) => !pending) });
}

export function formatBalance(balance: BankLedger["balance"]): string {
  return typeof balance === "number" ? `${groupDigits(balance)}円` : "－";
}

type Cell = string | number | null | undefined;

export function formatCsv(rows: Cell[][]): string {
  const quoteCell = (cell: Cell) => `"${String(cell ?? "").replaceAll('"', '""')}"`;
  return rows.map((cells) => `${cells.map(quoteCell).join(",")}\r\n`).join("");
}
