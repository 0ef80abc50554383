import fc from "fast-check";

const NUMBERS = [0, -1, 0.5, 1e-46, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53, 2 ** 63, 1e308];
const DATES = [
  ...["0000-01", "1900-01", "2099-12", "2027-13"],
  ...["0000-01-01", "1900-01-01", "2027-02-30", "2099-12-31", "9999-12-31"],
  ...["2027-01-15T00:00:00+23:59", "2099-12-31T23:59:59-23:59", "2000-01-01T00:00:00+09:00"],
];
const TEXTS = [
  ...["", " ", "\u3000", "\0", "a\0b", "\ud800", "\u202e", "\r\nX-Header: 1", "ﷺ".repeat(30)],
  ...["'", '"', "\\", "%", "_", "{a,b}", "../..", "__proto__", "constructor", "NaN", "１２３"],
  ...["9".repeat(15), "9".repeat(40), "a".repeat(2000), "😀".repeat(500)],
  ...["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF"],
];
const OTHER_TYPES = [undefined, null, true, [], [null], ["a", "b"], {}, { length: 1e9 }];

/** A text with one part replaced often passes a format check that a random one fails. */
function createEditedText(validText: string) {
  const insertion = fc.constantFrom("", "0", "9", "A", "-", ".", " ", "\0", "あ");
  return fc
    .tuple(fc.nat(validText.length), fc.nat(3), insertion)
    .map(
      ([start, length, text]) => validText.slice(0, start) + text + validText.slice(start + length),
    );
}

/** Generates replacements for `validValue`. Most are invalid, and some are valid but extreme. */
export function createBadValue(validValue: unknown) {
  const validText = typeof validValue === "string" ? validValue : JSON.stringify(validValue);
  const relatedValues = [validText.toUpperCase(), [validValue, validValue].flat()];
  return fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...NUMBERS, ...DATES, ...TEXTS, ...OTHER_TYPES) },
    fc.constantFrom(...relatedValues),
    createEditedText(validText),
    fc.string({ unit: "binary" }),
    fc.jsonValue({ maxDepth: 2 }),
  );
}
