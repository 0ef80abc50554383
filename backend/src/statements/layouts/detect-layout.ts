import { isAmount } from "../cells/amount-cell";
import { findAmountScheme } from "./amount-columns";
import { Header } from "./header";
import { HEADERLESS_LAYOUTS } from "./headerless-layouts";
import { LAYOUT_OVERRIDES, type LayoutOverride, OVERRIDABLE_ROLES } from "./layout-overrides";
import {
  type Columns,
  type Layout,
  listAmountColumns,
  matchesCellPatterns,
  NO_COLUMNS,
} from "./layout";

const DATE_WORD = /日|da(te|y)|time/i;
/** Some banks start the header with this record type, and each transaction with 2. */
const HEADER_RECORD_TYPE = "1";

function findDateColumns(header: Header): number[] {
  const [date] = header.findByTerm("usageDate", "date");
  const [year] = header.findByTerm("year");
  const [month] = header.findByTerm("month");
  // In 取引年,取引月,取引日 the last name alone would be a whole date.
  const isDateSplit = year !== undefined && month === year + 1 && date === month + 1;
  if (isDateSplit) return [year, month, date];
  if (date !== undefined) return [date];

  const [day] = header.findByTerm("day");
  if (day !== undefined) return [year, month, day].filter((index) => index !== undefined);
  const isTransactionTable =
    header.findByTerm("description", "location", "secondaryDescription", "inflow").length > 0;
  return isTransactionTable ? header.findByTerm("secondaryDate").slice(0, 1) : [];
}

function findDescriptionColumns(header: Header): number[] {
  if (header.findByTerm("description").length > 0) {
    const hasBalance = header.findByTerm("balance").length > 0;
    return hasBalance
      ? header.findByTerm("description")
      : header.findByTerm("location", "description");
  }
  const candidates = [
    header.findByTerm("location", "secondaryDescription"),
    header.findByTerm("note").slice(0, 1),
    header.findUnknown(/./).slice(0, 1),
  ];
  return candidates.find((indexes) => indexes.length > 0) ?? [];
}

function findOverriddenColumns(header: Header, override: LayoutOverride): Partial<Columns> {
  const columns: Partial<Columns> = {};
  for (const role of OVERRIDABLE_ROLES) {
    const names = override.columns?.[role];
    if (!names) continue;
    const indexes = names.flatMap((name) => header.findByName(name));
    // Repeated names, such as a type and a station for each end of a journey, keep the file's order.
    columns[role] = indexes.length > names.length ? indexes.sort((a, b) => a - b) : indexes;
  }
  if (override.columns?.balance) {
    [columns.balance] = header.findByName(override.columns.balance);
    columns.inflow ??= header.findByTerm("inflow").filter((index) => index !== columns.balance);
  }
  if (override.directionAndAmount) {
    columns.direction = header.findByName(override.directionAndAmount).slice(0, 1);
    columns.amount = columns.direction.map((index) => index + 1);
  }
  return columns;
}

function isForeignTable(header: Header, columns: Columns): boolean {
  const amountIndexes = listAmountColumns(columns);
  if (amountIndexes.some((index) => header.isForeign(index))) return true;
  if (columns.balance !== undefined && header.isForeign(columns.balance)) return true;

  // A deposit account needs a conversion to yen only if it is held in another currency.
  const isDepositAccount =
    header.findByTerm("usageDate").length === 0 &&
    (columns.balance !== undefined ||
      header.findByTerm("outflow", "inflow", "signedAmount").length > 0);
  const conversionIndexes = header.findConversions();
  return (
    isDepositAccount &&
    conversionIndexes.length > 0 &&
    columns.currency === undefined &&
    !header.impliesYen(amountIndexes.filter((index) => !conversionIndexes.includes(index)))
  );
}

function parseHeader(cells: string[]): Layout | null {
  if (!cells.some((cell) => DATE_WORD.test(cell))) return null;
  if (cells.some((cell) => cell !== HEADER_RECORD_TYPE && isAmount(cell))) return null;
  const header = new Header(cells);
  const date = findDateColumns(header);
  if (date.length === 0) return null;

  const scheme = findAmountScheme(header);
  const override = LAYOUT_OVERRIDES.find(({ signature }) =>
    signature.every((name) => header.findByName(name).length > 0),
  );
  const columns: Columns = {
    ...NO_COLUMNS,
    date,
    description: findDescriptionColumns(header),
    direction: header.findByTerm("direction"),
    balance: header.findByTerm("balance")[0],
    id: header.findByTerm("stableId", "exportId")[0],
    status: header.findByTerm("status")[0],
    account: header.findByTerm("account")[0],
    accountKind: header.findByTerm("accountKind")[0],
    paymentType: header.findByTerm("paymentType")[0],
    installmentNumber: header.findByTerm("installmentNumber")[0],
    ...scheme?.columns,
    ...(override && findOverriddenColumns(header, override)),
  };
  const amountIndexes = listAmountColumns(columns);
  if (amountIndexes.length === 0) return null;

  if (!header.impliesYen(amountIndexes)) columns.currency = header.findByTerm("currency")[0];

  return {
    columns,
    columnCount: cells.length,
    signConvention: scheme?.signConvention ?? "unspecified",
    hasStableIds: header.findByTerm("stableId").length > 0,
    isForeign: isForeignTable(header, columns),
    ...override?.traits,
  };
}

/** Returns the layout that `cells` starts, as a header or as the first record of a headerless file. */
export function detectLayout(cells: string[]): Layout | null {
  const normalizedCells = cells.map((cell) => cell.normalize("NFKC"));
  const headerless = HEADERLESS_LAYOUTS.find(({ signatures }) =>
    signatures.some((signature) => matchesCellPatterns(normalizedCells, signature)),
  );
  return headerless?.layout ?? parseHeader(cells);
}
