import type { SiteProfileInput } from "@tsuzuri/backend/connectors/profiles/site-profile";
import { SESERAGI_SHINKIN } from "../institutions";

const ERROR_SELECTOR = "font[color=red]";

const SUB_ACCOUNT_FIELDS = {
  name: { selector: "b" },
  identifier: "tt",
  balance: { selector: "u" },
  statement: {
    steps: [{ form: "form", fields: { event: "statement" } }],
    table: "table.meisai",
    noRows: { selector: "font[color=blue]", text: "照会可能な明細はありません" },
    nextPage: { form: "form[name=pager]", button: "[name=next]", fields: { event: "statement" } },
  },
};

export function createSeseragiProfile(loginOrigin: string, memberOrigin: string): SiteProfileInput {
  return {
    version: 1,
    institutionIds: [SESERAGI_SHINKIN.id],
    origins: [loginOrigin, memberOrigin],
    encoding: "shift_jis",
    maxConcurrentSessions: 2,
    loginIdField: {
      label: { ja: "お客さま番号", en: "Customer number" },
      format: {
        pattern: "(\\d{4})(\\d{4})(\\d{5})",
        hint: { ja: "ハイフンを除いた13桁の数字", en: "13 digits, without hyphens" },
        numeric: true,
      },
    },
    login: {
      url: `${loginOrigin}/seseragi/index.do`,
      steps: [
        {
          form: "form[name=customer]",
          fields: {
            event: "identify",
            okyakusama1: { source: "loginId", group: 1 },
            okyakusama2: { source: "loginId", group: 2 },
            okyakusama3: { source: "loginId", group: 3 },
          },
        },
        { form: "form[name=secret]", fields: { event: "login", loginPw: { source: "password" } } },
      ],
      success: { selector: "form[name=menu]" },
    },
    knownPages: [
      { meaning: "wrong_login", selector: ERROR_SELECTOR, text: "相違しています" },
      { meaning: "maintenance", selector: ERROR_SELECTOR, text: "ご利用時間外" },
      { meaning: "session_in_use", selector: ERROR_SELECTOR, text: "二重ログイン" },
      { meaning: "one_time_code", selector: ERROR_SELECTOR, text: "トークンに表示された" },
      { meaning: "password_expired", selector: ERROR_SELECTOR, text: "有効期限を過ぎて" },
      { meaning: "extra_verification", selector: ERROR_SELECTOR, text: "合言葉確認" },
      { meaning: "notice_to_read", selector: ERROR_SELECTOR, text: "重要なお知らせ" },
      { meaning: "login_locked", selector: ERROR_SELECTOR, text: "閉塞しています" },
    ],
    accountList: {
      steps: [{ form: "form[name=menu]", fields: { event: "accounts" } }],
      isSingleUse: true,
    },
    subAccounts: [
      { key: "ordinary", kind: "deposit", item: "div.futsu", ...SUB_ACCOUNT_FIELDS },
      {
        key: "time",
        kind: "time_deposit",
        item: "div.teiki",
        isOptional: true,
        ...SUB_ACCOUNT_FIELDS,
      },
    ],
    logout: { form: "form[name=menu]", fields: { event: "logout" } },
  };
}
