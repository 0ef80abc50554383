import { buildDate, ERA_YEAR_OFFSETS, shiftDate, toLedgerDate } from "@tsuzuri/shared";

/** `reiwaFirst` is a passbook's `08-11-02`: an era year without the era's name. */
export const FIELD_ORDERS = ["yearFirst", "reiwaFirst", "monthFirst", "dayFirst"] as const;
export type FieldOrder = (typeof FIELD_ORDERS)[number];

export type DateCell =
  | { kind: "complete"; date: string }
  /** `leapYearDate` is the month and day in the year 2000. */
  | { kind: "yearless"; leapYearDate: string }
  /** `readings` holds the date under each field order that gives a valid one. */
  | { kind: "ambiguous"; readings: Partial<Record<FieldOrder, string>> };

const MAX_CELL_LENGTH = 60;
const LEAP_YEAR = 2000;
const OFFSETS_BY_ERA_INITIAL: Record<string, number> = {
  r: ERA_YEAR_OFFSETS.reiwa,
  令: ERA_YEAR_OFFSETS.reiwa,
  h: ERA_YEAR_OFFSETS.heisei,
  平: ERA_YEAR_OFFSETS.heisei,
  s: ERA_YEAR_OFFSETS.showa,
  昭: ERA_YEAR_OFFSETS.showa,
};
const EXCEL_EPOCH = "1899-12-30";
const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");

const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\d[t ]\d\d:\d\d[\d:.]* ?(z|utc|[+-]\d\d:?\d\d)$/;
const WEEKDAY =
  /\([月火水木金土日祝・曜]+\)|[月火水木金土日]曜日?|\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\)?,?/;
const TIME_OF_DAY =
  /(?:(?<=\d)t|\s|(?<=日))\s*(午[前後])?\s*\d\d?\s*[:時][\d\s:.分秒]*([ap]m)?\s*(jst)?$/;
const ERA_PREFIX = /^([rhs令平昭])[和成]?[\s.]*(?=[\d元])/;
const MONTH_NAME = new RegExp(`(${MONTH_NAMES.join("|")})[a-z]*`);
const FIELD_SEPARATOR = /[\s/.,年月日\-−‐–―ー]+/;

function toCompleteCell(date: string | undefined): DateCell | null {
  return date ? { kind: "complete", date } : null;
}

function toYearlessCell(month: number, day: number): DateCell | null {
  const leapYearDate = buildDate(LEAP_YEAR, month, day);
  return leapYearDate ? { kind: "yearless", leapYearDate } : null;
}

function expandYear(year: number): number {
  return year < 100 ? 2000 + year : year;
}

/** Splits `2026/1/9`, `20260109` or `260109` into numbers. A field that is not digits is NaN. */
function splitFields(text: string): number[] {
  const compactMatch = /^(\d{4}|\d\d)(\d\d)(\d\d)$/.exec(text.replace(/(?<=^\d{8})\d{4,6}$/, ""));
  const fields = compactMatch?.slice(1) ?? text.split(FIELD_SEPARATOR).filter(Boolean);
  return fields.map((field) => (/^\d+$/.test(field) ? Number(field) : NaN));
}

function parseEraDate(text: string, eraOffset: number): DateCell | null {
  const [year = NaN, month = NaN, day = NaN, ...rest] = splitFields(text.replace("元", "1"));
  return rest.length > 0 ? null : toCompleteCell(buildDate(eraOffset + year, month, day));
}

/** Parses `9-Jan-26`, `January 9th, 2026`, `2026 Jan 9` or `9-Jan`. */
function parseNamedMonthDate(text: string, month: number): DateCell | null {
  const numbers = text.replace(MONTH_NAME, " ").replace(/(?<=\d)(st|nd|rd|th)/, "");
  const [first = NaN, second, ...rest] = splitFields(numbers);
  if (rest.length > 0) return null;
  if (second === undefined) return toYearlessCell(month, first);
  return toCompleteCell(
    first > 31 ? buildDate(first, month, second) : buildDate(expandYear(second), month, first),
  );
}

function parseNumericDate(text: string): DateCell | null {
  const [first = NaN, second = NaN, third, ...rest] = splitFields(text);
  if (rest.length > 0 || Number.isNaN(first + second)) return null;
  if (third === undefined) return text.includes("年") ? null : toYearlessCell(first, second);
  if (first > 99 || /^\d+$/.test(text)) {
    return toCompleteCell(buildDate(expandYear(first), second, third));
  }

  const canEndInYear = !text.includes("年");
  // No locale writes the month first with dots.
  const canStartWithMonth = canEndInYear && !text.includes(".");
  const readings = {
    yearFirst: buildDate(expandYear(first), second, third),
    reiwaFirst: buildDate(ERA_YEAR_OFFSETS.reiwa + first, second, third),
    monthFirst: canStartWithMonth ? buildDate(expandYear(third), first, second) : undefined,
    dayFirst: canEndInYear ? buildDate(expandYear(third), second, first) : undefined,
  };
  return Object.values(readings).some(Boolean) ? { kind: "ambiguous", readings } : null;
}

/** Returns null if `cell` is not a valid date. A time of day matters only if it has a zone. */
export function parseDateCell(cell: string): DateCell | null {
  if (cell.length > MAX_CELL_LENGTH || !/[\d０-９]/.test(cell)) return null;
  const fullText = cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(/^['=]|"/g, "");
  const text = fullText.replace(WEEKDAY, " ").trim().replace(TIME_OF_DAY, "");

  if (ZONED_TIMESTAMP.test(fullText)) {
    const instant = new Date(fullText.toUpperCase());
    if (Number.isNaN(instant.getTime()) || !parseNumericDate(fullText.slice(0, 10))) return null;
    return parseNumericDate(toLedgerDate(instant));
  }
  // Excel's serial numbers for 1982 to 2064.
  if (/^[345]\d{4}(\.\d+)?$/.test(text)) {
    return toCompleteCell(shiftDate(EXCEL_EPOCH, Number.parseInt(text)));
  }
  const eraOffset = OFFSETS_BY_ERA_INITIAL[ERA_PREFIX.exec(text)?.[1] ?? ""];
  if (eraOffset) return parseEraDate(text.replace(ERA_PREFIX, ""), eraOffset);
  const monthName = MONTH_NAME.exec(text)?.[1];
  if (monthName) return parseNamedMonthDate(text, MONTH_NAMES.indexOf(monthName) + 1);
  return parseNumericDate(text);
}

/** Returns a memoised `parseDateCell` for one file, whose rows share few distinct dates. */
export function createCachedDateParser(): (cell: string) => DateCell | null {
  const cache = new Map<string, DateCell>();
  return (cell) => {
    const text = cell.includes(":") ? cell.replace(/ \d\d?:\d\d(:\d\d)?$/, "") : cell;
    const cachedCell = cache.get(text);
    if (cachedCell) return cachedCell;
    const dateCell = parseDateCell(text);
    if (dateCell) cache.set(text, dateCell);
    return dateCell;
  };
}

/** Parses a date that needs no other row to be understood. */
export function parseCompleteDate(text: string): string | undefined {
  const dateCell = parseDateCell(text);
  return dateCell?.kind === "complete" ? dateCell.date : undefined;
}
