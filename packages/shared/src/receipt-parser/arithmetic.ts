/** Computes the totals that the other figures on a receipt allow. */
import { filterByKind, takeUntilKind, type Entry } from "./entries";

/** These bound the search, which is exponential in the number of ambiguous entries. */
export const MAX_SUM_COUNT = 2000;
const MAX_ADJUSTMENT_COUNT = 8;
export const MAX_TOTAL_COUNT = 8;

const TAX_RATES = [8, 10];

export function isIncludedTax(tax: number, total: number): boolean {
  return TAX_RATES.some((rate) => Math.abs((total * rate) / (100 + rate) - tax) < 1);
}

export function getSignedReadings({ kind, readings }: Entry): number[] {
  return kind === "discount" || kind === "change" ? readings.map((value) => -value) : readings;
}

/** Lists the sums of all `required` entries and any of the `optional` ones, in every reading. */
export function listSums(required: Entry[], optional: Entry[] = []): number[] {
  const terms = [
    ...required.map(getSignedReadings),
    ...optional.map((entry) => [0, ...getSignedReadings(entry)]),
  ];
  return terms.reduce(
    (sums, values) =>
      [...new Set(sums.flatMap((sum) => values.map((value) => sum + value)))].slice(
        0,
        MAX_SUM_COUNT,
      ),
    [0],
  );
}

/** The items and their discounts, which end at the first subtotal or total. */
export function listItemEntries(entries: Entry[]): Entry[] {
  const body = takeUntilKind(entries, "subtotal", "total", "billed", "cash", "change");
  // A fare or a fee is an item when a total follows it.
  return body.filter(
    ({ kind, label }) =>
      kind === "item" || kind === "discount" || (kind === "weakTotal" && /運賃|料金/.test(label)),
  );
}

/** Tax, discounts and service charges among `entries`, up to the first payment. */
export function listAdjustments(entries: Entry[]): Entry[] {
  const unpaidEntries = takeUntilKind(entries, "cash", "payment");
  return filterByKind(unpaidEntries, "tax", "discount", "item").slice(0, MAX_ADJUSTMENT_COUNT);
}

/** A card slip repeats the payment, and お預り合計 repeats お預り. */
function removeRepeatedAmounts(entries: Entry[]): Entry[] {
  return entries.filter(
    (entry, index) =>
      entries.findIndex(({ readings }) =>
        readings.some((value) => entry.readings.includes(value)),
      ) === index,
  );
}

/** Totals that are certain enough to use when no total is legible. */
export function deriveTotals(entries: Entry[]): number[] {
  const change = filterByKind(entries, "change").slice(0, 1);
  const payments = removeRepeatedAmounts(filterByKind(entries, "cash", "payment"));
  const isChangeMissing = change.length === 0 && filterByKind(payments, "cash").length > 0;
  const subtotal = filterByKind(entries, "subtotal").at(-1);
  const adjustments = subtotal ? listAdjustments(entries.slice(entries.indexOf(subtotal))) : [];
  const isTaxPrinted = filterByKind(entries, "tax", "includedTax").length > 0;
  const isTaxIncluded = filterByKind(entries, "includedTax").length > 0;
  const taxBases = removeRepeatedAmounts(filterByKind(entries, "taxBase"));
  return [
    ...(isTaxIncluded ? listSums(taxBases) : []),
    ...(isChangeMissing ? [] : listSums([...payments, ...change])),
    ...(subtotal && isTaxPrinted
      ? listSums([subtotal, ...removeRepeatedAmounts(adjustments)])
      : []),
  ];
}

/** Each check tells whether one independent part of the receipt agrees with a total. */
export function createChecks(entries: Entry[]) {
  const taxes = filterByKind(entries, "tax", "includedTax");
  const addedTaxes = filterByKind(entries, "tax");
  const taxBases = removeRepeatedAmounts(filterByKind(entries, "taxBase"));
  const items = listItemEntries(entries);

  const paymentSums = listSums(
    filterByKind(entries, "change").slice(0, 1),
    filterByKind(entries, "cash", "payment"),
  );
  const subtotalSums = filterByKind(entries, "subtotal")
    .slice(-MAX_TOTAL_COUNT)
    .flatMap((subtotal) =>
      listSums([subtotal], listAdjustments(entries.slice(entries.indexOf(subtotal)))),
    );
  const taxBaseSums = taxBases.length > 0 ? listSums(taxBases, addedTaxes) : [];
  const itemSums = items.length > 0 ? listSums(items, addedTaxes) : [];
  const taxAmounts = taxes.flatMap(({ readings }) => readings).filter((tax) => tax > 0);

  return {
    payments: (total: number) => paymentSums.includes(total),
    subtotal: (total: number) => subtotalSums.includes(total),
    taxBases: (total: number) => taxBaseSums.includes(total),
    items: (total: number) => itemSums.includes(total),
    taxRate: (total: number) => taxAmounts.some((tax) => isIncludedTax(tax, total)),
  };
}
