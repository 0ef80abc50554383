/**
 * せせらぎ信用金庫: an ID in 4-4-5 boxes, the password on a second page, another origin after login,
 * and Yokohama-style HTML statements in pages. Every form posts to one address with an `event` that
 * a script would set, and with a token that works once.
 */
import { Router, type Request, type Response } from "express";
import { randomUUID } from "node:crypto";
import { escapeHtml, parseForm, renderHiddenInput, sendHtml } from "../html";
import { createRefusalHandler, Refusal, type RefusalReason } from "../refusals";
import type { BankSession } from "../sessions";
import type { SiteServices } from "../site-services";
import { renderYokohamaTable } from "../statement-layouts";
import {
  formatBalance,
  listPostedRows,
  listSubAccounts,
  type BankSubAccount,
} from "../statement-rows";

const TOKEN_FIELD = "org.apache.struts.taglib.html.TOKEN";
const ID_FIELDS = ["okyakusama1", "okyakusama2", "okyakusama3"];
const ROWS_PER_PAGE = 20;

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  wrong_login: "お客さま番号またはパスワードが相違しています。",
  maintenance: "ご利用時間外のためお取扱いただけません。",
  session_in_use: "二重ログインはできません。",
  needs_otp: "トークンに表示された数字を入力してください。",
  password_expired: "パスワードの有効期限を過ぎています。",
  secret_question: "合言葉確認１：母親の旧姓は？",
  notice: "重要なお知らせがあります。「確認しました」を選んでください。",
  locked: "お客さま番号を閉塞しています。お取引店へご連絡ください。",
  invalid_session: "ブラウザの戻るボタンは使用できません。（50020）",
};

function sendPage(response: Response, body: string): void {
  sendHtml(response, "Shift_JIS", "せせらぎ信用金庫", `<CENTER>${body}</CENTER>`);
}

function renderForm(session: BankSession, name: string, controls: string): string {
  const hiddenInputs =
    renderHiddenInput(TOKEN_FIELD, session.token) + renderHiddenInput("event", "");
  return `<TABLE><FORM NAME=${name} METHOD=POST ACTION="index.do">${hiddenInputs}
    <TR><TD>${controls}</TD></TR></FORM></TABLE>`;
}

function renderAccountList(session: BankSession, subAccounts: BankSubAccount[]): string {
  const items = subAccounts.map(({ kind, name, accountNumber, balance }) => {
    const controls = `${renderHiddenInput("kouza", accountNumber)}<INPUT TYPE=BUTTON VALUE="明細照会">`;
    return `<DIV CLASS=${kind === "time_deposit" ? "teiki" : "futsu"}><B>${escapeHtml(name)}</B>
      <TT>${accountNumber}</TT><U>${formatBalance(balance)}</U>${renderForm(session, "kouza", controls)}</DIV>`;
  });
  return items.join("");
}

function renderStatement(
  session: BankSession,
  subAccount: BankSubAccount,
  pageIndex: number,
): string {
  const rows = listPostedRows(subAccount);
  if (rows.length === 0) return "<FONT COLOR=blue>照会可能な明細はありません。</FONT>";
  const endIndex = (pageIndex + 1) * ROWS_PER_PAGE;
  const controls = `${renderHiddenInput("kouza", subAccount.accountNumber)}
    ${renderHiddenInput("page", pageIndex + 1)}
    <INPUT TYPE=SUBMIT NAME=next VALUE="次の明細" ${endIndex >= rows.length ? "DISABLED" : ""}>`;
  const table = renderYokohamaTable(rows.slice(endIndex - ROWS_PER_PAGE, endIndex));
  return table + renderForm(session, "pager", controls);
}

export function createSeseragiSite(services: SiteServices, memberOrigin: string): Router {
  const site = Router();

  function sendMemberPage(request: Request, response: Response, content: string): void {
    const { session } = services.requireLogin(request);
    const buttons = '<INPUT TYPE=BUTTON VALUE="残高照会"><INPUT TYPE=BUTTON VALUE="終了">';
    sendPage(response, renderForm(session, "menu", buttons) + content);
  }

  site.get("/index.do", (request, response) => {
    const inputs = ID_FIELDS.map((name) => `<INPUT TYPE=TEXT NAME=${name}>`).join("－");
    const session = services.sessions.startSession(request, response);
    sendPage(response, renderForm(session, "customer", `お客さま番号 ${inputs}`));
  });

  site.get("/welcome.do", (request, response) => {
    sendMemberPage(request, response, "<H2>いつもご利用ありがとうございます</H2>");
  });

  site.post("/index.do", async (request, response) => {
    const getField = parseForm(request, "Shift_JIS");
    const session = services.requireSession(request, getField(TOKEN_FIELD));
    const event = getField("event");
    // Before the token changes, so that an injected failure leaves the logout form usable.
    const subAccount =
      event === "statement" && services.requireStatement(request, getField("kouza"));
    session.token = randomUUID();

    if (subAccount) {
      sendMemberPage(
        request,
        response,
        renderStatement(session, subAccount, Number(getField("page"))),
      );
    } else if (event === "identify") {
      const idParts = ID_FIELDS.map(getField);
      if (!/^\d{4}-\d{4}-\d{5}$/.test(idParts.join("-"))) throw new Refusal("wrong_login");
      services.acceptLoginId(session, idParts.join(""));
      sendPage(
        response,
        renderForm(session, "secret", "パスワード <INPUT TYPE=PASSWORD NAME=loginPw>"),
      );
    } else if (event === "login") {
      await services.verifyPassword(session, getField("loginPw"));
      response.redirect(`${memberOrigin}/seseragi/welcome.do`);
    } else if (event === "accounts") {
      const subAccounts = listSubAccounts(services.requireLogin(request).login, "普通預金");
      sendMemberPage(request, response, renderAccountList(session, subAccounts));
    } else if (event === "logout") {
      services.logOut(request);
      sendPage(response, "終了しました。");
    } else {
      throw new Refusal("invalid_session");
    }
  });

  site.use(
    createRefusalHandler((response, reason) => {
      sendPage(response, `<FONT COLOR=red>${REFUSAL_MESSAGES[reason]}</FONT>`);
    }),
  );
  return site;
}
