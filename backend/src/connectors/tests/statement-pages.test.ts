import { describe, expect, test } from "vitest";
import { createRedirect, HOME_PAGE, startScriptedSite, STATEMENT_TABLE } from "./scripted-site";
import { getSubAccounts } from "./stand-in-connector";

const OUTAGE_AFTER_LOGIN = { outcome: "institution_down", isLoginAccepted: true };
const FIRST_OF_TWO_PAGES = `${STATEMENT_TABLE}<a id="next" href="/more">次へ</a>`;

describe("a statement", () => {
  test("is empty when the site says that there are no rows", async () => {
    const site = await startScriptedSite({
      "/rows": '<p class="message">明細は\nありません。</p>',
    });
    expect(getSubAccounts(await site.fetchResult())[0].statement.rows).toEqual([]);
  });

  test("keeps identical rows that fall on two pages", async () => {
    const site = await startScriptedSite({ "/rows": FIRST_OF_TWO_PAGES, "/more": STATEMENT_TABLE });
    expect(getSubAccounts(await site.fetchResult())[0].statement.rows).toHaveLength(2);
  });

  test("counts an instalment purchase once, although each monthly bill repeats it", async () => {
    const renderBill = (instalmentNumber) => `<table id="rows">
      <tr><th>利用日<th>利用店名・商品名<th>利用者<th>支払方法<th>利用金額<th>支払手数料<th>支払総額
      <tr><td>2026/10/09<td>家電<td>本人<td>分割24回払い(${instalmentNumber}回目)<td>72000<td>0<td>72000</table>`;
    const site = await startScriptedSite({
      "/rows": `${renderBill(2)}<a id="next" href="/more">前月</a>`,
      "/more": renderBill(1),
    });
    site.profile.subAccounts[0].statement = {
      steps: [{ link: "a" }],
      table: "#rows",
      previousMonth: { link: "#next" },
      historyMonths: 12,
    };
    const [{ statement }] = getSubAccounts(await site.fetchResult());
    expect(statement.rows).toMatchObject([{ amount: -72_000 }]);
  });

  test.each([
    ["a blank page", { "/rows": "" }, "unrecognized_page"],
    [
      "the wording for no rows outside its element",
      { "/rows": "<p>明細はありません</p>" },
      "unrecognized_page",
    ],
    ["the page for a wrong login", { "/rows": '<p class="error"></p>' }, "unrecognized_page"],
    [
      "an unrecognised second page",
      { "/rows": FIRST_OF_TWO_PAGES, "/more": "<p>エラー</p>" },
      "unrecognized_page",
    ],
    [
      "a table with unknown columns",
      { "/rows": '<table id="rows"><tr><td>a<td>b</table>' },
      "unreadable_statement",
    ],
    [
      "a truncated table",
      { "/rows": STATEMENT_TABLE.replace("00</table>", "") },
      "unreadable_statement",
    ],
  ])("is not made of %s", async (_description, replies, cause) => {
    const site = await startScriptedSite(replies);
    expect(await site.fetchResult()).toEqual({ ...OUTAGE_AFTER_LOGIN, cause });
  });
});

test("a balance in another currency is not read as yen", async () => {
  const site = await startScriptedSite({
    "/home": HOME_PAGE.replace("</p>", "<b>1,200 USD</b></p>"),
  });
  site.profile.subAccounts[0].balance = { selector: "b" };
  expect(await site.fetchResult()).toEqual({ ...OUTAGE_AFTER_LOGIN, cause: "unrecognized_page" });
});

describe.each([
  [
    "endless pages",
    { "/rows": FIRST_OF_TWO_PAGES, "/more": FIRST_OF_TWO_PAGES },
    { maxStatementPages: 3 },
    "limit_exceeded",
  ],
  ["a redirect loop", { "/rows": createRedirect(302, "/rows") }, {}, "limit_exceeded"],
  [
    "an oversized reply",
    { "/rows": STATEMENT_TABLE.padEnd(2000) },
    { maxReplyBytes: 1000 },
    "limit_exceeded",
  ],
  [
    "an oversized page",
    { "/rows": STATEMENT_TABLE.padEnd(2000) },
    { maxPageBytes: 1000 },
    "limit_exceeded",
  ],
  [
    "an oversized visit",
    { "/rows": STATEMENT_TABLE.padEnd(900) },
    { maxVisitBytes: 1000 },
    "limit_exceeded",
  ],
  [
    "a body that never ends",
    { "/rows": (response) => response.write("<html>") },
    { requestTimeoutMs: 2000 },
    "timeout",
  ],
])("%s", (_description, replies, limits, cause) => {
  test("ends the visit with a logout", async () => {
    const site = await startScriptedSite(replies);
    expect(await site.fetchResult({ limits })).toEqual({ ...OUTAGE_AFTER_LOGIN, cause });
    expect(site.listPaths().at(-1)).toBe("/logout");
  });
});

test("no request starts after the visit's timeout", async () => {
  const site = await startScriptedSite();
  expect(await site.fetchResult({ limits: { visitTimeoutMs: 0 } })).toMatchObject({
    cause: "timeout",
  });
  expect(site.requests).toEqual([]);
});
