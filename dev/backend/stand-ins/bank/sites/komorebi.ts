/**
 * こもれび銀行: one Shift_JIS login form with the ID in two boxes and an image button, a notice to
 * skip, and a download form with date lists that gives MUFG-style CSV or OFX.
 */
import { Router, type Response } from "express";
import { escapeHtml, parseForm, renderHiddenInput, sendFile, sendHtml } from "../html";
import { createRefusalHandler, Refusal, type RefusalReason } from "../refusals";
import type { BankSession } from "../sessions";
import type { SiteServices } from "../site-services";
import { formatMufgCsv, formatOfx } from "../statement-layouts";
import { formatBalance, listPostedRows, listSubAccounts } from "../statement-rows";

const LOGIN_FORM_ID = "ログオン画面表示";

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  wrong_login: "店番号、口座番号またはログインパスワードに誤りがあります。（Ｅ１０２１）",
  maintenance: "システムメンテナンスのため、<br>ただいまお取り扱いできません。",
  session_in_use: "ただいま、あなた様に連絡中です。しばらくしてからご利用ください。",
  needs_otp: "ご登録のメールアドレスへお送りした認証番号をご入力ください。",
  password_expired: "ログインパスワードの変更が必要です。",
  secret_question: "アプリでログインを承認してください。",
  notice: "こもれび銀行からの重要なお知らせをご確認のうえ、同意してください。",
  locked: "所定の回数を超えたため、ご利用を停止しています。",
  invalid_session: "お取引を中断しました。（Ｅ９００１）",
};

function sendPage(response: Response, body: string): void {
  sendHtml(response, "Shift_JIS", "こもれびダイレクト", body);
}

function renderForm(session: BankSession, action: string, controls: string): string {
  return `<form id="${action}" method="POST" action="/komorebi/${action}">
    ${renderHiddenInput("_TOKEN", session.token)}${controls}</form>`;
}

function renderSelect(name: string, first: number, count: number): string {
  const options = Array.from({ length: count }, (_, index) => `<option>${first + index}</option>`);
  return `<select name="${name}">${options.join("")}</select>`;
}

export function createKomorebiSite(services: SiteServices): Router {
  const site = Router();

  site.get("/logon", (request, response) => {
    const controls = `${renderHiddenInput("_FORMID", LOGIN_FORM_ID)}
      店番号 <input name="BRANCH_CD" maxlength="3"> 口座番号 <input name="ACCOUNT_NO" maxlength="7">
      ログインパスワード <input type="password" name="PASSWORD">
      <input type="submit" name="bHelp" value="ヘルプ"><input type="image" name="bLogon" alt="ログオン">`;
    const form = renderForm(services.sessions.startSession(request, response), "logon", controls);
    sendPage(response, `<p>日曜21時からシステムメンテナンスのため休止します。</p>${form}`);
  });

  site.post("/logon", async (request, response) => {
    const getField = parseForm(request, "Shift_JIS");
    const session = services.requireSession(request, getField("_TOKEN"));
    if (getField("_FORMID") !== LOGIN_FORM_ID || getField("bLogon.x") === "") {
      throw new Refusal("invalid_session");
    }
    if (getField("BRANCH_CD").length !== 3) throw new Refusal("wrong_login");
    session.loginId = getField("BRANCH_CD") + getField("ACCOUNT_NO");
    await services.verifyPassword(session, getField("PASSWORD"));
    response.redirect("campaign");
  });

  site.get("/campaign", (request, response) => {
    const { session } = services.requireLogin(request);
    const form = renderForm(session, "top", '<input type="submit" value="次へ">');
    sendPage(response, `<h1>キャンペーンのご案内</h1>${form}`);
  });

  site.post("/top", (request, response) => {
    const { login } = services.requireLogin(request, parseForm(request, "Shift_JIS")("_TOKEN"));
    const rows = listSubAccounts(login, "普通預金").map(
      ({ kind, name, accountNumber, balance }) => `<tr data-kind="${kind}">
        <th>${escapeHtml(name)} <span>${accountNumber}</span></th><td>${formatBalance(balance)}</td>
        <td><a href="inquiry/${accountNumber}">入出金明細</a></td></tr>`,
    );
    const header = '<div id="header">前回ログイン日時 <a href="logoff">ログオフ</a></div>';
    sendPage(response, `${header}<table id="balances">${rows.join("")}</table>`);
  });

  site.get("/inquiry/:accountNumber", (request, response) => {
    const { session } = services.requireLogin(request);
    const year = Number(services.getToday().slice(0, 4));
    const controls = `${renderHiddenInput("ACCOUNT_NO", request.params.accountNumber)}
      ${renderSelect("FROM_Y", year - 2, 3)}年${renderSelect("FROM_M", 1, 12)}月
      ${renderSelect("FROM_D", 1, 31)}日から
      <input type="radio" name="FORMAT" value="csv" checked>CSV
      <input type="radio" name="FORMAT" value="ofx">OFX <input type="submit" value="ダウンロード">`;
    sendPage(response, renderForm(session, "download", controls));
  });

  site.post("/download", (request, response) => {
    const getField = parseForm(request, "Shift_JIS");
    const subAccount = services.requireStatement(
      request,
      getField("ACCOUNT_NO"),
      getField("_TOKEN"),
    );
    const from = ["FROM_Y", "FROM_M", "FROM_D"]
      .map((name) => getField(name).padStart(2, "0"))
      .join("-");
    const rows = listPostedRows(subAccount).filter(({ date }) => date >= from);
    if (rows.length === 0) {
      sendPage(response, '<div class="info">指定期間の入出金はございません。</div>');
    } else if (getField("FORMAT") === "ofx") {
      sendFile(response, "UTF-8", "meisai.ofx", formatOfx(subAccount, rows, services.getToday()));
    } else {
      sendFile(response, "Shift_JIS", "meisai.csv", formatMufgCsv(rows));
    }
  });

  site.get("/logoff", (request, response) => {
    services.logOut(request);
    sendPage(response, "<p>ログオフしました。</p>");
  });

  site.use(
    createRefusalHandler((response, reason) => {
      sendPage(response, `<div class="error">${REFUSAL_MESSAGES[reason]}</div>`);
    }),
  );
  return site;
}
