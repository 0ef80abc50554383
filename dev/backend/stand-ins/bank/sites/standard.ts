/**
 * The site behind every institution of the catalogue. Its pages are Shift_JIS, while its forms and
 * its CSV are UTF-8, so that any ID, password and description passes through unchanged.
 */
import { Router, type Response } from "express";
import { escapeHtml, parseForm, renderHiddenInput, sendFile, sendHtml } from "../html";
import type { BankLedger, StandInLogin } from "../logins";
import { createRefusalHandler, type RefusalReason } from "../refusals";
import type { BankSession } from "../sessions";
import type { SiteServices } from "../site-services";
import { formatBalance, formatCsv, listRows, listSubAccounts } from "../statement-rows";

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  wrong_login: "ログインIDまたはパスワードが正しくありません。",
  maintenance: "ただいまシステムメンテナンスのため、サービスを休止しております。",
  session_in_use: "すでにログイン中です。しばらくしてからお試しください。",
  needs_otp: "ワンタイムパスワードを入力してください。",
  password_expired: "パスワードの有効期限が切れています。新しいパスワードを登録してください。",
  secret_question: "ご本人確認のため、合言葉を入力してください。",
  notice: "重要なお知らせがあります。内容をご確認ください。",
  locked: "このログインIDはロックされています。窓口へお問い合わせください。",
  invalid_session: "セッションが終了しました。もう一度ログインしてください。",
};

function sendPage(response: Response, title: string, body: string): void {
  sendHtml(response, "Shift_JIS", title, `<h1>${title}</h1>${body}`);
}

function renderForm(session: BankSession, action: string, controls: string): string {
  return `<form name="${action}" method="post" action="${action}" accept-charset="UTF-8">
    ${renderHiddenInput("_token", session.token)}${controls}</form>`;
}

function renderAccountList(session: BankSession, login: StandInLogin): string {
  const items = listSubAccounts(login, "代表口座").map((subAccount) => {
    const { kind, name, accountNumber, balance } = subAccount;
    const controls = `${renderHiddenInput("account", accountNumber)}
      <label>照会開始日 <input type="date" name="from"></label><button>明細をダウンロード</button>`;
    return `<li class="${kind}"><h2>${escapeHtml(name)}</h2><p class="number">${accountNumber}</p>
      <p class="balance">${formatBalance(balance)}</p>${renderForm(session, "statement", controls)}</li>`;
  });
  return `<ul id="accounts">${items.join("")}</ul><a id="logout" href="logout">ログアウト</a>`;
}

/** Lists the rows from `from` on, and pending rows of any date. */
function formatStatement(ledger: BankLedger, from: string): string {
  const earlierPending = ledger.transactions.filter(({ date, pending }) => pending && date < from);
  const transactions = ledger.transactions.filter(({ date }) => date >= from);
  const rows = [
    ...listRows({ transactions: earlierPending }),
    ...listRows({ balance: ledger.balance, transactions }),
  ];
  return formatCsv([
    ["取引ID", "日付", "摘要", "入出金額", "状態", "残高"],
    ...rows.map((row) => [
      row.id,
      row.date.replaceAll("-", "/"),
      row.description,
      row.amount,
      row.pending ? "未確定" : "確定",
      row.runningBalance,
    ]),
  ]);
}

export function createStandardSite(services: SiteServices): Router {
  const site = Router();

  site.get("/login", (request, response) => {
    const session = services.sessions.startSession(request, response);
    const controls = `<label>ログインID <input name="loginId"></label><button>次へ</button>`;
    sendPage(response, "ログイン", renderForm(session, "identify", controls));
  });

  site.post("/identify", (request, response) => {
    const getField = parseForm(request, "UTF-8");
    const session = services.requireSession(request, getField("_token"));
    services.acceptLoginId(session, getField("loginId"));
    const controls = `<label>パスワード <input type="password" name="password"></label>
      <button>ログイン</button>`;
    sendPage(response, "パスワード入力", renderForm(session, "authenticate", controls));
  });

  site.post("/authenticate", async (request, response) => {
    const getField = parseForm(request, "UTF-8");
    const session = services.requireSession(request, getField("_token"));
    await services.verifyPassword(session, getField("password"));
    sendPage(
      response,
      "口座一覧",
      renderAccountList(session, services.requireLogin(request).login),
    );
  });

  site.post("/statement", (request, response) => {
    const getField = parseForm(request, "UTF-8");
    const subAccount = services.requireStatement(request, getField("account"), getField("_token"));
    const csv = formatStatement(subAccount, getField("from"));
    sendFile(response, "UTF-8", "meisai.csv", csv);
  });

  site.get("/logout", (request, response) => {
    services.logOut(request);
    sendPage(response, "ログアウト", "<p>ご利用ありがとうございました。</p>");
  });

  site.use(
    createRefusalHandler((response, reason) => {
      if (reason === "maintenance") response.status(503);
      sendPage(response, "ご案内", `<p id="message">${REFUSAL_MESSAGES[reason]}</p>`);
    }),
  );
  return site;
}
