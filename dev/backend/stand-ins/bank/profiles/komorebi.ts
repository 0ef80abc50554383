import type { SiteProfileInput } from "@tsuzuri/backend/connectors/profiles/site-profile";
import { KOMOREBI_BANK } from "../institutions";

function createSubAccountFields(fileFormat: "csv" | "ofx") {
  return {
    name: { selector: "th" },
    identifier: "th span",
    balance: { selector: "td" },
    statement: {
      steps: [{ link: "a" }],
      download: {
        form: "#download",
        fields: {
          FROM_Y: { source: "from", format: "yyyy" },
          FROM_M: { source: "from", format: "M" },
          FROM_D: { source: "from", format: "d" },
          FORMAT: fileFormat,
        } as const,
      },
      noRows: { selector: ".info", text: "入出金はございません" },
      historyMonths: 24,
    },
  };
}

export function createKomorebiProfile(origin: string): SiteProfileInput {
  return {
    version: 1,
    institutionIds: [KOMOREBI_BANK.id],
    origins: [origin],
    encoding: "shift_jis",
    loginIdField: {
      label: { ja: "店番号・口座番号", en: "Branch and account number" },
      format: {
        pattern: "(\\d{3})(\\d{7})",
        hint: {
          ja: "店番号3桁と口座番号7桁を続けた10桁の数字",
          en: "10 digits: the 3-digit branch, then the 7-digit account",
        },
        numeric: true,
      },
    },
    login: {
      url: `${origin}/komorebi/logon`,
      steps: [
        {
          form: "#logon",
          button: "[name=bLogon]",
          fields: {
            BRANCH_CD: { source: "loginId", group: 1 },
            ACCOUNT_NO: { source: "loginId", group: 2 },
            PASSWORD: { source: "password" },
          },
        },
      ],
      skippableNotices: [{ selector: "h1", text: "キャンペーンのご案内", next: { form: "#top" } }],
      success: { selector: "#header", text: "前回ログイン" },
    },
    knownPages: [
      { meaning: "wrong_login", selector: ".error", text: "E1021" },
      { meaning: "maintenance", selector: ".error", text: "システムメンテナンスのため" },
      { meaning: "session_in_use", selector: ".error", text: "あなた様に連絡中です" },
      { meaning: "one_time_code", selector: ".error", text: "認証番号" },
      { meaning: "password_expired", selector: ".error", text: "パスワードの変更が必要" },
      { meaning: "extra_verification", selector: ".error", text: "アプリでログインを承認" },
      { meaning: "notice_to_read", selector: ".error", text: "重要なお知らせ" },
      { meaning: "login_locked", selector: ".error", text: "ご利用を停止" },
    ],
    subAccounts: [
      {
        key: "ordinary",
        kind: "deposit",
        item: "tr[data-kind=main], tr[data-kind=deposit]",
        ...createSubAccountFields("csv"),
      },
      {
        key: "time",
        kind: "time_deposit",
        item: "tr[data-kind=time_deposit]",
        isOptional: true,
        ...createSubAccountFields("ofx"),
      },
    ],
    logout: { link: "#header a:contains(ログオフ)" },
  };
}
