import { describe, expect, it } from "vitest";
import { readAmounts, readLines, readRows } from "./read-text";

const CARD_OPTIONS = { accountType: "credit_card" };

describe("Rakuten Card", () => {
  const header = "利用日,利用店名・商品名,利用者,支払方法,利用金額,支払総額,12月支払金額";
  const purchase = "2026/11/01,書店,本人,1回払い,800,800,800";

  it.each(["500", "-500"])("reads a cancellation printed as %s as a refund", (amount) => {
    const lines = [
      header,
      purchase,
      "■ご利用キャンセルなど",
      `2026/11/02,書店,本人,1回払い,${amount},,`,
    ];
    expect(readAmounts(lines)).toEqual([-800, 500]);
  });

  it("recognises the cancellation heading beside a column that the user added", () => {
    const lines = [`${header},確認`, "■ご利用キャンセルなど,,,,,,,済", `${purchase},済`];
    expect(readAmounts(lines)).toEqual([800]);
  });

  it("ends the cancellations at the header of an appended statement", () => {
    expect(readAmounts([header, "■ご利用キャンセルなど", purchase, header, purchase])).toEqual([
      -800, 800,
    ]);
  });

  it("does not take a remark on one row for a cancellation heading", () => {
    expect(readAmounts([header, purchase, ",【返品不可】,,,,,", purchase])).toEqual([-800, -800]);
  });

  it("reads the open month as pending, without its network prefix", () => {
    const { rows } = readLines([
      `${header},支払月`,
      "2026/12/20,ＶＩＳＡ国内利用　VS 書店,本人,1回払い,800,800,,1月",
    ]);
    expect(rows).toMatchObject([{ description: "書店", pending: true }]);
  });
});

describe("Vpass", () => {
  const holder = "架空　太郎　様,4980-00**-****-****,三井住友カード";

  it("reads an instalment at its full price", () => {
    expect(readAmounts([holder, "2026/09/01,家電,60000,３,２,20000,"])).toEqual([-60000]);
  });

  it("skips a later instalment that shows no price", () => {
    expect(readAmounts([holder, "2026/09/01,家電,,３,２,20000,"])).toEqual([]);
  });

  it("rejoins unquoted commas in a file that Excel padded", () => {
    const lines = [
      `${holder},,,,,,`,
      "2026/11/1,A CO.,LTD,JP,2200,1,1,2200,",
      "2026/11/2,B,340,1,1,340,,,",
    ];
    expect(readRows(lines)).toEqual([
      ["2026-11-01", -2200, "A CO.,LTD,JP"],
      ["2026-11-02", -340, "B"],
    ]);
  });

  it("reads the pending layout, even if its first row has an unquoted comma", () => {
    const { rows } = readLines(["2026/11/1,A CO.,LTD,ご本人,1回払い,,'26/12,520,520,,,,,"]);
    expect(rows).toMatchObject([{ description: "A CO.,LTD", amount: -520, pending: true }]);
  });

  it("keeps nothing from the card holder's line", () => {
    const statement = readLines([holder, "2026/11/2,B,340,1,1,340,"]);
    expect(JSON.stringify(statement)).not.toMatch(/4980|架空/);
  });
});

describe("View Card", () => {
  const header =
    "ご利用年月日,ご利用箇所,ご利用額,払戻額,ご請求額（うち手数料・利息）,今回ご請求額・弁済金（うち手数料・利息）,現地通貨額,通貨略称";

  it.each([
    ["a discounted purchase at the billed amount", "8000,,7600,7600,,", -7600],
    ["a refund billed as negative", ",1200,-1200,-1200,,", 1200],
    ["a refund billed as positive", ",1200,1200,1200,,", 1200],
    ["an overseas purchase in yen", "3140,,3140,3140,20.00,USD", -3140],
    ["a billed amount followed by its interest", "10000,,10120(120),5060,,", -10120],
  ])("reads %s", (_name, cells, expected) => {
    expect(readAmounts([header, `2026/11/01,駅,${cells}`])).toEqual([expected]);
  });
});

describe("rows that are not purchases", () => {
  it.each([
    [
      "Saison",
      "利用日,ご利用店名及び商品名,本人・家族区分,支払区分名称,締前入金区分,利用金額,備考",
      ",ご利用者名:架空 太郎 様,,,,,",
      "2026/11/01,書店,,1回,,3140,現地通貨額:20.00 USD",
      ",(SEATTLE),,,,,円換算レート:11/02 157.0000",
      "2026/11/01,円換算レート:157.0000,,,,,",
      ",【小計】,,,,3140,",
      ",【合計】,,,,3140,",
    ],
    [
      "Epos, usage",
      "月別ご利用明細（2026年11月）",
      "種別（ショッピング、キャッシング、その他）,ご利用年月日,ご利用場所,ご利用内容,ご利用金額（キャッシングでは元金になります）,支払区分,お支払開始月,備考",
      "ショッピング,2026年11月1日,書店,－,3140,1回払い,2026年12月,",
      "ショッピング合計,,,,3140,,,",
      "※2026年11月30日までのご利用分です。",
    ],
    [
      "d Card",
      "ご利用明細",
      "名前,カード番号,カード名称,ご利用年月日,利用店名,利用金額,支払い金額",
      "架空 太郎 様,4363-****,dカード,2026/11/01,書店,3140,3140",
      "架空 太郎 様,,,,,,3140",
      "キャッシングご返済明細",
      "名前,ご利用年月日,ご利用金額,ご返済額",
      "架空 太郎 様,2026/09/01,50000,10000",
    ],
    [
      "AEON",
      "ご利用日,ご利用先,支払方法,ご利用金額",
      "261101,書店,２回,3140",
      "分割・ボーナス払い明細",
      "ご利用日,ご利用先,支払回数,ご利用金額,今回ご請求金額,今回回数",
      "261101,書店,2,3140,1570,1",
    ],
  ])("are skipped in %s", (_name, ...lines) => {
    expect(readRows(lines)).toEqual([["2026-11-01", -3140, "書店"]]);
  });
});

describe("signs and balances", () => {
  it("reads the Amex repayment as an inflow and ignores the member number", () => {
    const lines = [
      "ご利用日,データ処理日,ご利用内容,カード会員様名,会員番号 #,金額,海外通貨利用金額,換算レート",
      '2026/11/10,2026/11/10,前回分口座振替金額,TARO KAKU,-12345,"-52,000",,',
    ];
    expect(readRows(lines)).toEqual([["2026-11-10", 52000, "前回分口座振替金額"]]);
  });

  it("reads a positive amount in an unfamiliar card file as a purchase", () => {
    const lines = ["日付,内容,金額", "2026/11/1,A,800", "2026/11/2,B,-5200"];
    expect(readAmounts(lines, CARD_OPTIONS)).toEqual([-800, 5200]);
  });

  it("keeps the signs of a card file in which most amounts are negative", () => {
    const lines = [
      "Date,Description,Amount",
      "2026/11/1,A,-800",
      "2026/11/2,B,-200",
      "2026/11/3,A,800",
    ];
    expect(readAmounts(lines, CARD_OPTIONS)).toEqual([-800, -200, 800]);
  });

  it("reads a balance that rises with purchases as debt", () => {
    const lines = [
      "利用日,利用店名,利用金額,利用残高",
      "2026/11/1,A,800,1800",
      "2026/11/2,B,200,2000",
    ];
    expect(readLines(lines, CARD_OPTIONS).balances.at(-1).amount).toBe(-2000);
  });

  it("discards a balance column that does not follow the purchases", () => {
    const lines = ["利用日,利用店名,利用金額,残高", "2026/11/1,A,9000,6000", "2026/11/2,B,200,0"];
    expect(readLines(lines, CARD_OPTIONS).balances).toEqual([]);
  });
});

it("keeps the signs of a card statement that has more refunds than purchases", () => {
  const lines = [
    "日付,内容,金額",
    "2026/11/01,書店,800",
    "2026/11/02,靴店 返品,-5200",
    "2026/11/03,花店 取消,-100",
  ];
  expect(readAmounts(lines, CARD_OPTIONS)).toEqual([-800, 5200, 100]);
});

it.each(["売上種別", "支払区分", "ステータス"])(
  "reads an unsigned amount as a refund if its %s is 返品",
  (columnName) => {
    const lines = [`利用日,利用店名,利用金額,${columnName}`, "2026/11/01,靴店,500,返品"];
    expect(readAmounts(lines, CARD_OPTIONS)).toEqual([500]);
  },
);
