import type { SiteProfileInput } from "@tsuzuri/backend/connectors/profiles/site-profile";
import { subAccountKindSchema, type InstitutionType, type SubAccountKind } from "@tsuzuri/shared";

const MAIN_SUB_ACCOUNTS: Record<InstitutionType, { name: string; kind: SubAccountKind }> = {
  bank: { name: "普通預金", kind: "deposit" },
  securities: { name: "総合口座", kind: "securities" },
  credit_card: { name: "本人カード", kind: "card" },
  debit_card: { name: "デビットカード", kind: "card" },
  emoney: { name: "残高", kind: "wallet" },
  points: { name: "ポイント", kind: "points" },
  mobile: { name: "ご利用料金", kind: "other" },
  other: { name: "ご利用明細", kind: "other" },
};

const LEDGER_SOURCES = {
  balance: { selector: ".balance" },
  statement: {
    download: { form: "form", fields: { from: { source: "from", format: "yyyy-MM-dd" } } },
    historyMonths: 1200,
  },
} as const;

export function createStandardProfile(
  origin: string,
  type: InstitutionType,
  institutionIds: string[],
): SiteProfileInput {
  return {
    version: 1,
    institutionIds,
    origins: [origin],
    encoding: "shift_jis",
    loginIdField: { label: { ja: "ログインID", en: "Login ID" } },
    login: {
      url: `${origin}/standard/login`,
      steps: [
        { form: "form[name=identify]", fields: { loginId: { source: "loginId" } } },
        { form: "form[name=authenticate]", fields: { password: { source: "password" } } },
      ],
      success: { selector: "#accounts" },
    },
    knownPages: [
      { meaning: "wrong_login", selector: "#message", text: "パスワードが正しくありません" },
      { meaning: "maintenance", selector: "#message", text: "システムメンテナンス" },
      { meaning: "session_in_use", selector: "#message", text: "すでにログイン中" },
      { meaning: "one_time_code", selector: "#message", text: "ワンタイムパスワード" },
      { meaning: "password_expired", selector: "#message", text: "有効期限が切れています" },
      { meaning: "extra_verification", selector: "#message", text: "合言葉" },
      { meaning: "notice_to_read", selector: "#message", text: "重要なお知らせ" },
      { meaning: "login_locked", selector: "#message", text: "ロックされています" },
    ],
    subAccounts: [
      { key: "main", ...MAIN_SUB_ACCOUNTS[type], item: "li.main", ...LEDGER_SOURCES },
      ...subAccountKindSchema.options.map((kind) => ({
        key: kind,
        kind,
        item: `li.${kind}`,
        isOptional: true,
        name: { selector: "h2" },
        identifier: ".number",
        ...LEDGER_SOURCES,
      })),
    ],
    logout: { link: "#logout" },
  };
}
