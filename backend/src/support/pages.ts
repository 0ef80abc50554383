/** The public pages are Markdown files with Mustache variables, in `data/pages`. */
import {
  FREE_GROUP_LIMIT,
  FREE_HISTORY_MONTHS,
  FREE_LINK_LIMIT,
  pageNameSchema,
  SHARED_MONTH_COUNT,
  type Language,
  type PageName,
  type ServiceInfo,
} from "@tsuzuri/shared";
import { marked } from "marked";
import Mustache from "mustache";
import { readFile } from "node:fs/promises";
import { resolveBackendPath } from "../common/paths";

const PAGE_TITLES: Record<PageName, Record<Language, string>> = {
  faq: { ja: "よくある質問", en: "FAQ" },
  terms: { ja: "利用規約", en: "Terms of use" },
  privacy: { ja: "プライバシーポリシー", en: "Privacy policy" },
  "delete-account": { ja: "アカウントの削除方法", en: "How to delete your account" },
};

const LAYOUT_WORDING = {
  ja: { appName: "つづり", otherLanguage: { code: "en", name: "English" } },
  en: { appName: "Tsuzuri", otherLanguage: { code: "ja", name: "日本語" } },
};

const PRODUCT_LIMITS = {
  freeLinkLimit: FREE_LINK_LIMIT,
  freeGroupLimit: FREE_GROUP_LIMIT,
  freeHistoryMonths: FREE_HISTORY_MONTHS,
  sharedMonthCount: SHARED_MONTH_COUNT,
};

function readTemplate(fileName: string): Promise<string> {
  return readFile(resolveBackendPath(`data/pages/${fileName}`), "utf8");
}

/** Variables are substituted after Markdown, HTML-escaped, so that no setting can become markup. */
export async function renderPage(
  pageName: PageName,
  language: Language,
  settings: ServiceInfo & { supportEmail: string },
): Promise<string> {
  const content = await marked.parse(await readTemplate(`${language}/${pageName}.md`));
  const otherPages = pageNameSchema.options
    .filter((name) => name !== pageName)
    .map((name) => ({ name, title: PAGE_TITLES[name][language] }));
  const variables = {
    ...settings,
    ...PRODUCT_LIMITS,
    ...LAYOUT_WORDING[language],
    title: PAGE_TITLES[pageName][language],
    language,
    otherPages,
  };
  return Mustache.render(await readTemplate("layout.mustache"), variables, { content });
}
