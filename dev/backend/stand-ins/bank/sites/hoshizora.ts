/**
 * ほしぞらカード: UTF-8, an e-mail address and the password on separate pages with a redirect after
 * each, several cards, and one Rakuten-Card-style CSV for each monthly bill.
 */
import { shiftMonth, toMonth } from "@tsuzuri/shared";
import { Router, type Response } from "express";
import { escapeHtml, parseForm, renderHiddenInput, sendFile, sendHtml } from "../html";
import type { BankLedger } from "../logins";
import { createRefusalHandler, type RefusalReason } from "../refusals";
import type { BankSession } from "../sessions";
import type { SiteServices } from "../site-services";
import { formatRakutenCardCsv } from "../statement-layouts";
import { formatBalance, listPostedRows, listSubAccounts } from "../statement-rows";

const PAST_BILL_COUNT = 14;

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  wrong_login: "IDまたはパスワードが無効となっております",
  maintenance: "システムメンテナンス中",
  session_in_use: "別の端末でログイン中です",
  needs_otp: "SMSで届いたコードを入力してください",
  password_expired: "パスワードを再設定してください",
  secret_question: "秘密の質問によるご本人様確認",
  notice: "会員規約の改定に同意してください",
  locked: "アカウントを一時的にロックしました",
  invalid_session: "有効期限切れのページです",
};

function sendPage(response: Response, body: string): void {
  sendHtml(response, "UTF-8", "ほしぞらカード 会員サイト", `<main>${body}</main>`);
}

function renderForm(session: BankSession, action: string, controls: string): string {
  return `<form method="post" action="/hoshizora/${action}">
    ${renderHiddenInput("csrf", session.token)}${controls}</form>`;
}

/** A bill holds the purchases of the month before it. */
function listBilledRows(ledger: BankLedger, billMonth: string) {
  const purchaseMonth = shiftMonth(billMonth, -1);
  return listPostedRows(ledger).filter(({ date }) => toMonth(date) === purchaseMonth);
}

export function createHoshizoraSite(services: SiteServices): Router {
  const site = Router();

  site.get("/sign-in", (request, response) => {
    const session = services.sessions.startSession(request, response);
    const controls =
      '<input type="email" name="email" autocomplete="username"><button>次へ</button>';
    sendPage(response, renderForm(session, "sign-in", controls));
  });

  site.post("/sign-in", (request, response) => {
    const getField = parseForm(request, "UTF-8");
    services.acceptLoginId(services.requireSession(request, getField("csrf")), getField("email"));
    response.redirect(303, "password");
  });

  site.get("/password", (request, response) => {
    const controls = `<input type="password" name="password" autocomplete="current-password">
      <label><input type="checkbox" name="remember">ログイン状態を保持</label><button>ログイン</button>`;
    sendPage(response, renderForm(services.requireSession(request), "password", controls));
  });

  site.post("/password", async (request, response) => {
    const getField = parseForm(request, "UTF-8");
    const session = services.requireSession(request, getField("csrf"));
    await services.verifyPassword(session, getField("password"));
    // The cookie changes at login, as on any site that prevents session fixation.
    services.sessions.endSession(session);
    const memberSession = services.sessions.startSession(request, response);
    memberSession.loginId = session.loginId;
    memberSession.isAuthenticated = true;
    response.redirect(303, "cards");
  });

  site.get("/cards", (request, response) => {
    const { session, login } = services.requireLogin(request);
    const billMonth = shiftMonth(toMonth(services.getToday()), 1);
    const cards = listSubAccounts(login, "ほしぞらカード").map(
      ({ name, accountNumber, balance }) => {
        const debt = typeof balance === "number" ? -balance : null;
        return `<article><h2>${escapeHtml(name)}（<span>****-****-****-${accountNumber.slice(-4)}</span>）</h2>
        <dl><dt>ご利用残高</dt><dd>${formatBalance(debt)}</dd></dl>
        <a href="cards/${accountNumber}/bills/${billMonth}">ご利用明細</a></article>`;
      },
    );
    sendPage(
      response,
      cards.join("") + renderForm(session, "sign-out", "<button>ログアウト</button>"),
    );
  });

  site.get("/cards/:accountNumber/bills/:billMonth", (request, response) => {
    const { accountNumber, billMonth } = request.params;
    const rows = listBilledRows(services.requireStatement(request, accountNumber), billMonth);
    const content =
      rows.length > 0
        ? `<a download href="${billMonth}/csv">明細をCSVでダウンロード</a>`
        : '<p role="status">表示可能な明細はございません</p>';
    const isOldestBill = billMonth <= shiftMonth(toMonth(services.getToday()), -PAST_BILL_COUNT);
    const previousLink = isOldestBill
      ? ""
      : `<a rel="prev" href="${shiftMonth(billMonth, -1)}">前月</a>`;
    sendPage(response, `<h1>${escapeHtml(billMonth)} お支払い分</h1>${content}${previousLink}`);
  });

  site.get("/cards/:accountNumber/bills/:billMonth/csv", (request, response) => {
    const { accountNumber, billMonth } = request.params;
    const rows = listBilledRows(services.requireStatement(request, accountNumber), billMonth);
    sendFile(response, "UTF-8", "meisai.csv", formatRakutenCardCsv(rows, billMonth));
  });

  site.post("/sign-out", (request, response) => {
    services.logOut(request, parseForm(request, "UTF-8")("csrf"));
    sendPage(response, "<p>ログアウトしました</p>");
  });

  site.use(
    createRefusalHandler((response, reason) => {
      if (reason === "wrong_login") response.status(401);
      sendPage(response, `<p role="alert">${REFUSAL_MESSAGES[reason]}</p>`);
    }),
  );
  return site;
}
