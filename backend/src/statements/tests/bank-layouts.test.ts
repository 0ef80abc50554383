import { describe, expect, it } from "vitest";
import { BANK_HEADER, readAmounts, readLines, readRows } from "./read-text";

describe("bank layouts without a sample", () => {
  it.each([
    [
      "MUFG without Eco通帳",
      "日付,摘要,摘要内容,支払い金額,預かり金額,差引残高",
      "2026/11/2,家賃,,800,,200",
      "2026/11/5,給与,,,500,700",
    ],
    [
      "Rakuten Bank, older",
      "取引日,入出金(円),残高(円),入出金先内容",
      "20261102,-800,200,家賃",
      "20261105,500,700,給与",
    ],
    [
      "SBI Shinsei, English",
      "Value Date,Description,Debit,Credit,Balance",
      "2026/11/05,給与,,500,700",
      "2026/11/02,家賃,800,,200",
    ],
    [
      "Hokuriku",
      "取扱日付,起算日,お支払金額,お預り金額,取引区分,残高,摘要",
      "2026年11月2日,2026年10月31日,\\800,,出金,\\200,家賃",
      "2026年11月5日,,,\\500,入金,\\700,給与",
    ],
    [
      "Hyakugo",
      "日付,振替文言,お支払い金額,お預かり金額,摘要,残高,取扱店番",
      "2026/11/05,給与,,500,,700,101",
      "2026/11/02,,800,,家賃,200,101",
    ],
    [
      "Tokyo Star",
      "日付,お支払い金額,お預かり金額,摘要,残高,備考",
      "2026/11/02,800,,家賃,200,",
      "2026/11/05,,500,給与,700,",
    ],
    [
      "withdrawals named 払戻",
      "お取引日,お払戻し金額,お預け入れ金額,お取引明細,差引残高",
      "2026/11/02,800,,家賃,200",
      "2026/11/05,,500,給与,700",
    ],
    [
      "a direction column",
      "勘定日,入払区分,取引金額,摘要",
      "2026/11/02,出金,800,家賃",
      "2026/11/05,入金,500,給与",
    ],
    [
      "入出金 as a direction",
      "日付,入出金,金額,内容",
      "2026/11/02,出,800,家賃",
      "2026/11/05,入,500,給与",
    ],
    [
      "a date in three cells",
      "取引年,取引月,取引日,内容,支出,収入",
      "2026,11,2,家賃,800,0",
      "2026,11,5,給与,0,500",
    ],
    [
      "unfamiliar names",
      "お手続日,お相手先さま,口座出金総額,口座入金総額",
      "2026/11/02,家賃,800,",
      "2026/11/05,給与,,500",
    ],
    [
      "bilingual names",
      "明細No.,取引日 Date,摘要 Description,出金/Withdrawal,入金/Deposit",
      "1,2026/11/02,家賃,800,",
      "2,2026/11/05,給与,,500",
    ],
    [
      "an English export",
      "Posted Date,Transaction Date,Payee,Amount (JPY)",
      "2026-11-03,2026-11-02,家賃,-800",
      "2026-11-06,2026-11-05,給与,500",
    ],
  ])("reads %s", (_name, ...lines) => {
    expect(readRows(lines)).toEqual([
      ["2026-11-02", -800, "家賃"],
      ["2026-11-05", 500, "給与"],
    ]);
  });
});

describe("signs", () => {
  it("reads withdrawals that are all printed negative as outflows", () => {
    const lines = [BANK_HEADER, "2026/11/5,ガス,-300,,500", "2026/11/2,電気,-200,,800"];
    expect(readAmounts(lines)).toEqual([-200, -300]);
  });

  it("reads a negative withdrawal as a reversal if the balance rises", () => {
    const lines = [BANK_HEADER, "2026/11/2,振込,200,,800", "2026/11/3,訂正,-200,,1000"];
    expect(readAmounts(lines)).toEqual([-200, 200]);
  });

  it("takes the direction of unsigned amounts from the running balance", () => {
    const lines = [
      "日付,内容,金額,残高",
      "2026/11/1,繰越,,1000",
      "2026/11/2,A,200,800",
      "2026/11/3,B,50,850",
    ];
    expect(readAmounts(lines)).toEqual([-200, 50]);
  });

  it("reads a plus sign as an inflow", () => {
    expect(readAmounts(["日付,内容,金額", "2026/11/2,A,+200"])).toEqual([200]);
  });
});

describe("ids and statuses", () => {
  const header = "取引ID,日付,摘要,入出金額,状態,残高";

  it("reads a transaction id as stable", () => {
    const statement = readLines([header, "A1,2026/11/2,店,-200,確定,"]);
    expect(statement).toMatchObject({ hasStableIds: true, rows: [{ rawId: "A1" }] });
  });

  it("reads a sequence number as per export", () => {
    const statement = readLines(["明細通番,日付,摘要,入出金額", "1,2026/11/2,店,-200"]);
    expect(statement).toMatchObject({ hasStableIds: false, rows: [{ rawId: "1" }] });
  });

  it.each([" ", "5E+18"])("discards the id %j", (id) => {
    expect(readLines([header, `${id},2026/11/2,店,-200,確定,`]).rows[0].rawId).toBeNull();
  });

  it("marks an unconfirmed row as pending", () => {
    const { rows } = readLines([header, "1,2026/11/2,A,-200,確定,", "2,2026/11/3,B,-300,未確定,"]);
    expect(rows.map((row) => row.pending)).toEqual([false, true]);
  });

  it("omits and reports a failed payment", () => {
    const statement = readLines([header, "1,2026/11/2,A,-200,失敗,"]);
    expect(statement).toMatchObject({
      rows: [],
      omissions: [{ reason: "not_completed", rowCount: 1 }],
    });
  });

  it.each(["合計", "繰越", "", "-"])(
    "keeps a row with a status and the description %j",
    (description) => {
      expect(readRows([header, `,2026/11/2,${description},0,確定,`])).toEqual([
        ["2026-11-02", 0, description],
      ]);
    },
  );

  it("leaves the user's editable memo out of the description", () => {
    const { rows } = readLines([`${BANK_HEADER},メモ`, "2026/11/2,電気,200,,800,10月分"]);
    expect(rows[0].description).toBe("電気");
  });
});
