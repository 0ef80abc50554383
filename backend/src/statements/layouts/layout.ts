import type { SignConvention } from "../draft";

/** Zero-based column indexes by role. */
export interface Columns {
  /** One column, or the year, month and day. */
  date: number[];
  /** Joined with spaces. */
  description: number[];
  /** In this and the next three roles, the first column with a non-zero value counts. */
  amount: number[];
  outflow: number[];
  inflow: number[];
  refund: number[];
  /** Columns whose words can give the direction of `amount`. */
  direction: number[];
  /** Fees that leave the account in addition to a `signed` or `charge` amount. */
  fee: number[];
  /** The `amount` column that holds the full price, before refunds and instalments. */
  price?: number;
  balance?: number;
  id?: number;
  status?: number;
  currency?: number;
  account?: number;
  accountKind?: number;
  paymentType?: number;
  installmentNumber?: number;
}

export interface LayoutTraits {
  signConvention: SignConvention;
  /** The order to assume if neither dates nor balances show it. */
  isNewestFirst?: boolean;
  /** Every row is provisional and appears again in a later statement. */
  isPending?: boolean;
  /** Removed from descriptions, because the later statement does not print it. */
  provisionalPrefix?: RegExp;
}

/** How to read the rows of one table. */
export interface Layout extends LayoutTraits {
  columns: Columns;
  columnCount: number;
  hasStableIds?: boolean;
  /** The header names a currency other than yen for its amounts. */
  isForeign?: boolean;
  /** In a layout without a header, the patterns that a dated row's cells match. */
  rowShape?: CellPatterns;
}

/** One pattern for each leading cell of a record. */
export type CellPatterns = RegExp[];

export const NO_COLUMNS: Columns = {
  date: [],
  description: [],
  amount: [],
  outflow: [],
  inflow: [],
  refund: [],
  direction: [],
  fee: [],
};

export function matchesCellPatterns(cells: string[], patterns: CellPatterns): boolean {
  return patterns.every((pattern, columnIndex) => pattern.test(cells[columnIndex] ?? ""));
}

export function listAmountColumns({ amount, outflow, inflow, refund }: Columns): number[] {
  return [...amount, ...outflow, ...inflow, ...refund];
}
