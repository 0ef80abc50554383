import fc from "fast-check";
import { expect, test } from "vitest";
import { parseReceipt, RECEIPT_REVIEW_THRESHOLD } from "..";
import { routes } from "../../routes";
import { fixtures } from "./fixtures";

const HEADER = "スーパーみのり\n2026/11/03 16:16\n";

test.each(fixtures)("finds the store, date and total of $name", ({ lines, expected }) => {
  const { storeName: store, date, total } = parseReceipt(lines.join("\n"));
  expect({ store, date, total }).toEqual(expected);
});

test.each([
  ["a quantity row", "天ぷら定食\n@1,650 x 2 ¥3,300", [["天ぷら定食", 3300]]],
  ["a quantity row under a priced item", "りんご ¥256\n(2個 x 単128)", [["りんご", 256]]],
  ["a discount", "豚ロース 698※\n値引 ▲100", [["豚ロース", 598]]],
  [
    "a discount larger than the last item",
    "米 2,000\n塩 100\nクーポン -500",
    [
      ["米", 2000],
      ["塩", 100],
      ["クーポン", -500],
    ],
  ],
  ["a barcode between name and price", "文庫\n9780000000019\n¥858", [["文庫", 858]]],
  ["a department code and a tax mark", "003003*人参 214", [["人参", 214]]],
  ["a size in the name", "新潟米 2kg 1,880※", [["新潟米 2kg", 1880]]],
  [
    "¥ read as 4",
    "軍手 4262\n培養土 498\n小計 760",
    [
      ["軍手", 262],
      ["培養土", 498],
    ],
  ],
  ["a count before the price", "コーヒー 2 900\n合計 ¥900", [["コーヒー", 900]]],
  ["rows after the subtotal", "パン 200\n小計 200\n袋 5\nお預り 500", [["パン", 200]]],
])("reads the lines with %s", (_name, body, expectedLines) => {
  const { lines } = parseReceipt(HEADER + body);
  expect(lines.map(({ name, amount }) => [name, amount])).toEqual(expectedLines);
});

test.each([
  ["the payment and the change", "お預り ¥1,000\nお釣り ¥460"],
  ["the subtotal and the tax", "小計 ¥500\n外税 ¥40"],
  ["the subtotal and an unlabelled amount 8% above it", "小計 ¥500\n40\n540"],
  ["the amount that includes tax", "(8%対象 ¥540)\n(内消費税 ¥40)"],
])("an illegible total is derived from %s", (_name, body) => {
  expect(parseReceipt(HEADER + body).total).toBe(540);
});

test("買上金額 with two misread characters still labels the total", () => {
  expect(parseReceipt(`${HEADER}質上金領 640`).total).toBe(640);
});

test("a call centre above a phone number is not the store", () => {
  const text = "こもれび家具\nこもれびコールセンター\nTEL 0120-000-123";
  expect(parseReceipt(text).storeName).toBe("こもれび家具");
});

test("a total that the arithmetic confirms has full confidence", () => {
  expect(parseReceipt(`${HEADER}合計 ¥645\nお預り ¥1,000\nお釣り ¥355`).confidence).toBe(1);
});

test.each([
  ["no total", `${HEADER}りんご 598`],
  ["a derived total", `${HEADER}お預り ¥1,000\nお釣り ¥355`],
  ["a total that nothing agrees with", `${HEADER}りんご 598\n合計 ¥845`],
  ["two readings of the total", `${HEADER}合計 41,237`],
  ["no date", "スーパーみのり\nりんご 645\n合計 ¥645"],
  ["no store", "2026/11/03 16:16\nりんご 645\n合計 ¥645"],
])("a receipt with %s needs review", (_name, text) => {
  expect(parseReceipt(text).confidence).toBeLessThan(RECEIPT_REVIEW_THRESHOLD);
});

test("a date after latestDate is skipped", () => {
  expect(parseReceipt(HEADER, { latestDate: "2026-11-02" }).date).toBeNull();
});

test.each(["2026/02/30 10:00", "TEL 0126-12-0311", "伝票 26-03-09-114"])(
  "%s is not a date",
  (text) => {
    expect(parseReceipt(text).date).toBeNull();
  },
);

test("a photo without text gives an empty result", () => {
  expect(parseReceipt([])).toMatchObject({ storeName: null, date: null, total: null, lines: [] });
});

test("any mixture of rows gives a receipt that the API accepts", () => {
  const row = fc.oneof(
    fc.constantFrom(...fixtures.flatMap(({ lines }) => lines)),
    fc.string({ unit: "binary" }),
  );
  fc.assert(
    fc.property(fc.array(row, { maxLength: 80, size: "max" }), (rows) => {
      const { lines, confidence } = parseReceipt(rows.join("\n"));
      const result = routes.createReceipt.body.shape.receipt.safeParse({
        lines,
        ocrConfidence: confidence,
      });
      expect(result.error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
