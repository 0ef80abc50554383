import {
  groupDigits,
  shiftDate,
  shiftMonth,
  toEpochDay,
  toMonth,
  type DateRange,
  type Language,
} from "@tsuzuri/shared";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export interface AxisTick {
  value: number;
  label: string;
}

interface YenUnit {
  size: number;
  suffix: string;
}

const MAX_INTERVAL_COUNT = 4;
const MAX_DATE_TICK_COUNT = 3;
/** A longer range is labelled by month. */
const MAX_DAILY_RANGE_DAYS = 100;

const DATE_PATTERNS = { ja: { day: "M/d", month: "y/M" }, en: { day: "d MMM", month: "MMM y" } };

const YEN_UNITS: Record<Language, YenUnit[]> = {
  ja: [
    { size: 1e8, suffix: "億" },
    { size: 1e4, suffix: "万" },
  ],
  en: [
    { size: 1e9, suffix: "bn" },
    { size: 1e6, suffix: "M" },
    { size: 1e3, suffix: "k" },
  ],
};

function formatInUnit(value: number, unit: YenUnit | undefined): string {
  const magnitude = Math.abs(value);
  const digits =
    unit && value !== 0 ? groupDigits(magnitude / unit.size) + unit.suffix : groupDigits(magnitude);
  return value < 0 ? `−${digits}` : digits;
}

/** Formats `amount` to three significant digits, such as `32.5万` or `325k`. */
export function formatCompactYen(amount: number, language: Language): string {
  const magnitude = Number(Math.abs(amount).toPrecision(3));
  const unit = YEN_UNITS[language].find(({ size }) => magnitude >= size);
  return formatInUnit(unit ? Math.sign(amount) * magnitude : amount, unit);
}

/** Rounds up to 1, 2 or 5 times a power of ten. */
function roundStepUp(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return ([1, 2, 5].find((factor) => factor * magnitude >= step) ?? 10) * magnitude;
}

/** Returns round ticks whose domain encloses `values`. Every label is exact. */
export function computeYenAxis(values: number[], language: Language) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  // The 1% floor keeps a negligible change from filling the chart.
  const step = roundStepUp(Math.max((max - min) / MAX_INTERVAL_COUNT, max / 100, -min / 100, 1));
  const first = Math.floor(min / step) * step;
  const last = Math.max(Math.ceil(max / step) * step, first + step);
  const unit = YEN_UNITS[language].find(
    ({ size }) => Math.max(last, -first) >= size && step * 100 >= size,
  );

  const ticks: AxisTick[] = [];
  for (let value = first; value <= last; value += step) {
    ticks.push({ value, label: formatInUnit(value, unit) });
  }
  const domain: [number, number] = [first, last];
  return { ticks, domain };
}

function listMonthStarts({ from, to }: DateRange): string[] {
  const dates: string[] = [];
  for (let month = toMonth(from); month <= toMonth(to); month = shiftMonth(month, 1)) {
    if (`${month}-01` >= from) dates.push(`${month}-01`);
  }
  return dates;
}

/** Returns evenly spaced ticks within `range`. Their values are epoch days. */
export function computeDateTicks(range: DateRange, language: Language): AxisTick[] {
  const dayCount = toEpochDay(range.to) - toEpochDay(range.from) + 1;
  const isDaily = dayCount <= MAX_DAILY_RANGE_DAYS;
  const dates = isDaily
    ? Array.from({ length: dayCount }, (_, index) => shiftDate(range.from, index))
    : listMonthStarts(range);
  const pattern = DATE_PATTERNS[language][isDaily ? "day" : "month"];
  const stride = Math.ceil(dates.length / MAX_DATE_TICK_COUNT);

  return dates
    .filter((_, index) => index % stride === Math.floor((stride - 1) / 2))
    .map((date) => ({ value: toEpochDay(date), label: format(parseISO(date), pattern) }));
}
