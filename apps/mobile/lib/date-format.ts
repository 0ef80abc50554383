import { toLedgerDate, toTokyoTime, type Language } from "@tsuzuri/shared";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { ja } from "date-fns/locale/ja";
import { parseISO } from "date-fns/parseISO";

const PATTERNS = {
  ja: {
    locale: ja,
    date: "y年M月d日",
    shortDate: "M月d日",
    weekdayDate: "y年M月d日（E）",
    shortWeekdayDate: "M月d日（E）",
    month: "y年M月",
    shortMonth: "M月",
  },
  en: {
    locale: enGB,
    date: "d MMM y",
    shortDate: "d MMM",
    weekdayDate: "E d MMM y",
    shortWeekdayDate: "E d MMM",
    month: "MMMM y",
    shortMonth: "MMM",
  },
};

/** Formats in Asia/Tokyo, whatever the time zone of the device. */
export function createDateFormatter(language: Language, today: string) {
  const { locale, ...patterns } = PATTERNS[language];
  const applyPattern = (date: string, pattern: string) =>
    format(parseISO(date), pattern, { locale });
  const isCurrentYear = (date: string) => date.slice(0, 4) === today.slice(0, 4);
  const formatShortDate = (date: string) =>
    applyPattern(date, isCurrentYear(date) ? patterns.shortDate : patterns.date);

  return {
    /** `7 Jan 2027` */
    formatDate: (date: string) => applyPattern(date, patterns.date),
    /** `7 Jan`, with the year when it is not the current one. */
    formatShortDate,
    /** `Thu 7 Jan`, with the year when it is not the current one. */
    formatWeekdayDate: (date: string) =>
      applyPattern(date, isCurrentYear(date) ? patterns.shortWeekdayDate : patterns.weekdayDate),
    /** `January 2027` */
    formatMonth: (month: string) => applyPattern(month, patterns.month),
    /** `Jan` */
    formatShortMonth: (month: string) => applyPattern(month, patterns.shortMonth),
    /** `7 Jan 12:00`, from an ISO timestamp or epoch milliseconds. */
    formatTimestamp: (timestamp: string | number) => {
      const instant = new Date(timestamp);
      return `${formatShortDate(toLedgerDate(instant))} ${toTokyoTime(instant)}`;
    },
  };
}
