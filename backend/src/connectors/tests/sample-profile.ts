import type { SiteProfileInput } from "../profiles/site-profile";

/** Creates the smallest valid profile: one login page and one statement table. */
export function createSampleProfile(origin: string): SiteProfileInput {
  return {
    version: 1,
    institutionIds: ["sample-bank"],
    origins: [origin],
    encoding: "utf-8",
    loginIdField: { label: { ja: "ログインID", en: "Login ID" } },
    login: {
      url: `${origin}/login`,
      steps: [{ form: "form", fields: { id: { source: "loginId" }, pw: { source: "password" } } }],
      success: { selector: "#account" },
    },
    knownPages: [{ meaning: "wrong_login", selector: ".error" }],
    subAccounts: [
      {
        key: "main",
        kind: "deposit",
        name: "普通預金",
        item: "#account",
        statement: {
          steps: [{ link: "a" }],
          table: "#rows",
          noRows: { selector: ".message", text: "明細はありません" },
          nextPage: { link: "#next" },
        },
      },
    ],
    logout: { link: "#logout" },
  };
}
