import { startFileBackend } from "@test/file-backend";
import { languageSchema, pageNameSchema } from "@tsuzuri/shared";
import { load } from "cheerio";
import { describe, expect, test } from "vitest";
import { renderPage } from "../pages";

const backend = await startFileBackend();

async function fetchDocument(url) {
  return load(await (await fetch(url)).text());
}

describe.each(languageSchema.options)("in %s", (language) => {
  describe.each(pageNameSchema.options)("the %s page", (pageName) => {
    const url = `${backend.apiUrl}/pages/${pageName}?language=${language}`;

    test("is served in that language without a session", async () => {
      const $ = await fetchDocument(url);

      expect($("html").attr("lang")).toBe(language);
      expect($("main").text().includes("ください")).toBe(language === "ja");
    });

    test("links only to pages that exist", async () => {
      const $ = await fetchDocument(url);
      const links = $("a:not([href^='mailto:'])").toArray();

      const linkedPages = links.map((link) => new URL(link.attribs.href, url).href.split("?")[0]);

      const expectedPages = pageNameSchema.options.map((name) => `${backend.apiUrl}/pages/${name}`);
      expect(new Set(linkedPages)).toEqual(new Set(expectedPages));
    });

    test("shows the operator's and the bank's names as text", async () => {
      const operatorName = "<b>A & B</b> *Ltd*";
      const partnerBankName = '"C" [Bank](x) {{title}}';
      const settings = { operatorName, partnerBankName, supportEmail: "help@example.com" };

      const text = load(await renderPage(pageName, language, settings))("main").text();

      expect(text).toContain(operatorName);
      expect(text).toContain(partnerBankName);
    });

    test("has no unrendered Markdown or variables", async () => {
      expect((await fetchDocument(url))("main").text()).not.toMatch(/\*\*|\{\{|\]\(/);
    });
  });
});

test("the default language is Japanese", async () => {
  const $ = await fetchDocument(`${backend.apiUrl}/pages/terms`);

  expect($("h1").text()).toBe("利用規約");
});

test("the FAQ states the free plan's limits", async () => {
  const $ = await fetchDocument(`${backend.apiUrl}/pages/faq?language=en`);

  expect($("main").text()).toContain("10 accounts, 1 group and 12 months");
});

test("an unknown page is 404", async () => {
  expect((await fetch(`${backend.apiUrl}/pages/layout`)).status).toBe(404);
});
