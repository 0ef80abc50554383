/** Generates a true history, and statements that each show whole days of it. */
import { shiftDate } from "@tsuzuri/shared";
import fc from "fast-check";

const FIRST_DATE = "2026-09-01";
const HISTORY_DAYS = 12;
/** A sparse history gives statements of one row, whose ids say the least. */
const SPARSE_ROW_COUNT = 8;
const DENSE_ROW_COUNT = 60;

export const toDate = (day) => shiftDate(FIRST_DATE, day);
export const sortByDay = (rows) => rows.toSorted((a, b) => a.day - b.day);
export const shuffle = (items) => fc.shuffledSubarray(items, { minLength: items.length });

const ID_STYLES = {
  missing: () => "",
  repeated: () => "0",
  stable: ({ paymentIndex }) => `payment-${paymentIndex}`,
  partial: ({ paymentIndex }) => (paymentIndex % 2 ? `payment-${paymentIndex}` : " "),
  fresh: ({ paymentIndex, statementIndex }) => `${statementIndex}-${paymentIndex}`,
  reverseLineNumber: ({ lineIndex, lineCount }) => String(lineCount - lineIndex).padStart(3, "0"),
  lineNumber: ({ lineIndex }) => String(lineIndex + 1),
};

/** Few distinct values, so that equal purchases on one day are common. */
export const historyArbitrary = fc
  .constantFrom(SPARSE_ROW_COUNT, DENSE_ROW_COUNT)
  .chain((maxLength) =>
    fc.array(
      fc.record({
        day: fc.nat(HISTORY_DAYS - 1),
        amount: fc.constantFrom(-150, -160, -1100, 150),
        description: fc.constantFrom("自販機", "ローソン 渋谷店", "ローソン 新宿店"),
      }),
      { minLength: 2, maxLength, size: "max" },
    ),
  )
  .map((rows) => sortByDay(rows).map((row) => ({ ...row, date: toDate(row.day) })));

/** Ranges of whole days that overlap their neighbours and cover the history, in any order. */
export const rangesArbitrary = fc
  .uniqueArray(fc.integer({ min: 1, max: HISTORY_DAYS - 1 }), { minLength: 1, maxLength: 4 })
  .chain((cutDays) => {
    const startDays = [0, ...cutDays.toSorted((a, b) => a - b)];
    const ranges = startDays.map((startDay, index) =>
      fc.record({
        firstDay: fc.nat(3).map((overlap) => startDay - overlap),
        lastDay: fc.nat(3).map((overlap) => (startDays[index + 1] ?? HISTORY_DAYS) - 1 + overlap),
        idStyle: fc.constantFrom(...Object.keys(ID_STYLES)),
      }),
    );
    return fc.tuple(...ranges).chain(shuffle);
  });

export function listStatementRows(history, { firstDay, lastDay, idStyle }, statementIndex) {
  return history
    .map((row, paymentIndex) => ({ ...row, paymentIndex }))
    .filter(({ day }) => day >= firstDay && day <= lastDay)
    .map((row, lineIndex, { length: lineCount }) => ({
      ...row,
      id: ID_STYLES[idStyle]({ ...row, statementIndex, lineIndex, lineCount }),
    }));
}

export function toSortedLines(rows) {
  return rows.map(({ date, amount, description }) => `${date} ${amount} ${description}`).sort();
}
