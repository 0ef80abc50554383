import { expect, test } from "vitest";
import { parseReceipt, RECEIPT_REVIEW_THRESHOLD } from "..";
import { fixtures } from "./fixtures";

const HEADER = "スーパーみのり\n2026/11/03 16:16\n";

test.each([
  ["a title", "*** 返 品 ***\n長袖シャツ ¥1,980\n合計 ¥1,980"],
  ["a note on its title", "領収証(返品)\n長袖シャツ ¥1,980\n合計 ¥1,980"],
  ["a card transaction type", "クレジット売上票\n取引区分 取消\n合計金額 ¥1,980"],
  ["a minus sign before the yen sign", "長袖シャツ -¥1,980\n合計 -¥1,980"],
  ["a minus sign after the yen sign", "合計 ¥-1,980\n現金 ¥-1,980"],
  ["a triangle as the minus sign", "小計 ▲1,800\n外税 ▲180\n合計 ▲1,980"],
  ["a label on its total", "長袖シャツ ¥1,980\n返品合計 ¥1,980"],
  ["an amount paid back", "長袖シャツ ¥1,980\n合計 ¥1,980\nご返金額 ¥1,980"],
])("a refund is recognised by %s", (_name, body) => {
  expect(parseReceipt(HEADER + body)).toMatchObject({ isRefund: true, total: 1980 });
});

test.each([
  ["a returns policy", "返品・交換は7日以内に\nりんご ¥500\n合計 ¥500\nご返金はできません"],
  ["a voided item", "りんご ¥500\n梨 ¥300\n<取消>\n梨 -300\n合計 ¥500"],
  ["one returned item", "りんご ¥500\n梨 ¥500\n返品 -500\n合計 ¥500"],
  ["change labelled as 返金", "駐車料金 ¥500\n投入金額 ¥600\n返金 ¥100"],
  ["change labelled as 返金 that equals the fee", "駐車料金 ¥500\n投入金額 ¥1,000\n返金 ¥500"],
  ["dashes before its total", "りんご ¥500\n合計-----¥500"],
])("a purchase with %s is not a refund", (_name, body) => {
  expect(parseReceipt(HEADER + body)).toMatchObject({ isRefund: false, total: 500 });
});

test("no purchase fixture is a refund", () => {
  expect(fixtures.filter(({ lines }) => parseReceipt(lines.join("\n")).isRefund)).toEqual([]);
});

test("a refund needs review even if its arithmetic agrees", () => {
  const { confidence } = parseReceipt(`${HEADER}返品伝票\n長袖シャツ ¥1,980\n合計 ¥1,980`);
  expect(confidence).toBeLessThan(RECEIPT_REVIEW_THRESHOLD);
});

test("a refund's title is not its store", () => {
  expect(parseReceipt("【返品】\nこもれび\n2026/11/03 16:16").storeName).toBe("こもれび");
});
