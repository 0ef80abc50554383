import { buildDate, ERA_YEAR_OFFSETS } from "../printed-dates";
import { findMaximum } from "../statistics";
import { PHONE, removeSpaces, replaceMisreadDigits, TIME } from "./patterns";

/** A year up to this one, printed without an era, is a Reiwa year: `08.01.23` is in 2026. */
const MAX_IMPLICIT_REIWA_YEAR = 15;

/** Both match text without spaces. Their groups are era, year, month and day. */
const SEPARATED_DATE =
  /(令和|平成|R|H)?\.?(20\d\d|(?<![\d,-])\d{1,2}|元)[年/.-](\d{1,2})[月/.-]([0-3]\d|\d)(?![-,]\d)/g;
const COMPACT_DATE = /^\D*()(20\d\d|[23]\d)(\d\d)(\d\d)(?!\d)/g;

const PURCHASE_LABEL = /発行|買上|購入|領収|取引|利用日|精算|出庫|会計|乗車|受診|診療日|日付|日時/;
const SECONDARY_LABEL = /入庫|入場|入店|到着|チェックイン|注文|受付|処方/;
const OTHER_DATE_LABEL =
  /期限|有効|まで|迄|から|保証|期間|次回|予約|予定|生年|セール|開催|お渡し|仕上|お届け|~(?!\d+:)/;

function toYear(era: string | undefined, yearText: string): number {
  const year = yearText === "元" ? 1 : Number(yearText);
  if (year >= 2000) return year;
  if (era === "平成" || era === "H") return ERA_YEAR_OFFSETS.heisei + year;
  return era || year <= MAX_IMPLICIT_REIWA_YEAR ? ERA_YEAR_OFFSETS.reiwa + year : 2000 + year;
}

function listDates(row: string): string[] {
  // Spaces within a date are dropped. Those between it and another number must stay boundaries.
  const text = row
    .replace(TIME, "|")
    .replace(PHONE, "|")
    .replace(/\s*([年月/.-])\s*/g, "$1")
    .replace(/(?<=[年月]\d) (?=\d ?[月日])|(?<=令和|平成|R)\s+/g, "")
    .replace(/2 ?0 ?\d ?\d(?=年)/, removeSpaces);
  const matches = [
    ...text.matchAll(SEPARATED_DATE),
    ...(TIME.test(row) ? text.replace(/[\s,]/g, "").matchAll(COMPACT_DATE) : []),
  ];
  return matches.flatMap(
    ([, era, year = "", month, day]) =>
      buildDate(toYear(era, year), Number(month), Number(day)) ?? [],
  );
}

/** Prefers a date beside a time or a purchase label. Dates after `latestDate` are skipped. */
export function findDate(
  printedRows: string[],
  latestDate?: string,
): { value: string; confidence: number } | null {
  const rows = printedRows.map(replaceMisreadDigits);
  const candidates = rows.flatMap((row, index) => {
    const previousRow = rows[index - 1] ?? "";
    const isLabelAbove = /(?:期限|期間|予約|予定|[行上収用算]日|日時)\W*$/.test(previousRow);
    const context = removeSpaces(isLabelAbove ? previousRow + row : row);
    if (OTHER_DATE_LABEL.test(context) && !/発行日|買上日/.test(context)) return [];
    const score =
      2 * Number(TIME.test(row)) +
      Number(TIME.test(rows[index + 1] ?? "") && !TIME.test(row)) +
      2 * Number(PURCHASE_LABEL.test(context)) -
      2 * Number(SECONDARY_LABEL.test(context));
    return listDates(row).map((value) => ({ value, score }));
  });
  const best = findMaximum(
    candidates.filter(({ value }) => latestDate === undefined || value <= latestDate),
    ({ score }) => score,
  );
  return best ? { value: best.value, confidence: best.score > 0 ? 1 : 0.9 } : null;
}
