import type { SiteProfileInput } from "@tsuzuri/backend/connectors/profiles/site-profile";
import { HOSHIZORA_CARD } from "../institutions";

export function createHoshizoraProfile(origin: string): SiteProfileInput {
  return {
    version: 1,
    institutionIds: [HOSHIZORA_CARD.id],
    origins: [origin],
    encoding: "utf-8",
    loginIdField: {
      label: { ja: "メールアドレス", en: "E-mail address" },
      format: {
        pattern: "[^@\\s]+@[^@\\s]+",
        hint: {
          ja: "会員サイトに登録したメールアドレス",
          en: "The address registered on the member site",
        },
      },
    },
    login: {
      url: `${origin}/hoshizora/sign-in`,
      steps: [
        { form: "form[action$=sign-in]", fields: { email: { source: "loginId" } } },
        { form: "form[action$=password]", fields: { password: { source: "password" } } },
      ],
      success: { selector: "form[action$=sign-out]" },
    },
    knownPages: [
      { meaning: "wrong_login", selector: "[role=alert]", text: "パスワードが無効" },
      { meaning: "maintenance", selector: "[role=alert]", text: "メンテナンス中" },
      { meaning: "session_in_use", selector: "[role=alert]", text: "別の端末でログイン中" },
      { meaning: "one_time_code", selector: "[role=alert]", text: "SMSで届いたコード" },
      { meaning: "password_expired", selector: "[role=alert]", text: "再設定してください" },
      { meaning: "extra_verification", selector: "[role=alert]", text: "秘密の質問" },
      { meaning: "notice_to_read", selector: "[role=alert]", text: "会員規約の改定" },
      { meaning: "login_locked", selector: "[role=alert]", text: "ロックしました" },
    ],
    subAccounts: [
      {
        key: "card",
        kind: "card",
        item: "article",
        name: { selector: "h2" },
        identifier: "h2 span",
        balance: { selector: "dd", isDebt: true },
        statement: {
          steps: [{ link: "a" }],
          download: { link: "a[download]" },
          noRows: { selector: "[role=status]", text: "表示可能な明細はございません" },
          previousMonth: { link: "a[rel=prev]" },
          historyMonths: 15,
        },
      },
    ],
    logout: { form: "form[action$=sign-out]" },
  };
}
