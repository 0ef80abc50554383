import { MAX_RECEIPT_LINE_COUNT, receiptLineSchema, type ReceiptLine } from "../routes/receipts";
import { getSignedReadings, listItemEntries, MAX_SUM_COUNT } from "./arithmetic";
import { filterByKind, type Entry } from "./entries";

/** Removes department codes, tax marks and a trailing count. */
function cleanItemName(label: string): string {
  return label
    .replace(/^(?:[\s※*★◆●・]|[A-Z](?=\*)|[軽内外]\s|0\d+|\d{4,}\s)+/, "")
    .replace(/(?:[\s※*+]|\s[軽内外非]|\s\d{1,2}[点個コ]?)+$/, "")
    .replace(/\s+/g, " ");
}

/** Chooses one reading of each entry so that they sum to one of `targets`, if any choice does. */
function chooseReadings(entries: Entry[], targets: number[]): number[] | undefined {
  let choicesBySum = new Map<number, number[]>([[0, []]]);
  for (const entry of entries) {
    const extendedChoices = [...choicesBySum].flatMap(([sum, choices]) =>
      getSignedReadings(entry).map((value): [number, number[]] => [
        sum + value,
        [...choices, value],
      ]),
    );
    choicesBySum = new Map(extendedChoices.slice(0, MAX_SUM_COUNT));
  }
  return targets.map((target) => choicesBySum.get(target)).find((choices) => choices !== undefined);
}

/** A discount is subtracted from the item above it, unless it exceeds that item's price. */
export function findItems(entries: Entry[], total: number | null): ReceiptLine[] {
  const itemEntries = listItemEntries(entries);
  const subtotals = filterByKind(entries, "subtotal", "weakTotal").flatMap(
    ({ readings }) => readings,
  );
  // Reading 4 as ¥ in both an item and the subtotal gives the smaller of two matching sums.
  subtotals.sort((first, second) => first - second);
  const amounts = chooseReadings(itemEntries, total === null ? subtotals : [total, ...subtotals]);

  const lines: ReceiptLine[] = [];
  itemEntries.forEach((entry, index) => {
    const readings = getSignedReadings(entry);
    const plausibleReading = readings.find((value) => Math.abs(value) <= (total ?? Infinity));
    const amount = amounts?.[index] ?? plausibleReading ?? Math.min(...readings);
    const previous = lines.at(-1);
    if (amount < 0 && previous && previous.amount + amount >= 0) previous.amount += amount;
    else lines.push({ name: cleanItemName(entry.label), amount });
  });
  return lines
    .filter((line) => receiptLineSchema.safeParse(line).success)
    .slice(0, MAX_RECEIPT_LINE_COUNT);
}
