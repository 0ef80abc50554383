import { load, type CheerioAPI } from "cheerio/slim";
import { SiteError } from "../errors";
import type { PageMatcher, SiteProfile } from "../profiles/site-profile";
import type { SiteReply } from "./http-session";

export type Selection = ReturnType<CheerioAPI>;
export type PageEncoding = SiteProfile["encoding"];

export interface Page {
  url: URL;
  status: number;
  encoding: PageEncoding;
  html: string;
  root: Selection;
}

/** htmlparser2 keeps a form that is opened between table rows around its inputs, as old sites need. */
const PARSER_OPTIONS = { xml: { xmlMode: false, withStartIndices: true, withEndIndices: true } };

/** Returns the encoding that a `Content-Type` header or an `accept-charset` attribute names. */
export function parseEncodingLabel(label = ""): PageEncoding | undefined {
  if (/utf-?8/i.test(label)) return "utf-8";
  if (/shift[_-]jis|sjis|windows-31j|ms932/i.test(label)) return "shift_jis";
  return undefined;
}

export function parsePage(reply: SiteReply, defaultEncoding: PageEncoding): Page {
  const encoding = parseEncodingLabel(reply.headers["content-type"]?.toString()) ?? defaultEncoding;
  const html = new TextDecoder(encoding).decode(reply.bytes);
  const root = load(html, PARSER_OPTIONS).root();
  return { url: reply.url, status: reply.status, encoding, html, root };
}

function foldWording(text: string): string {
  return text.normalize("NFKC").replace(/\s/g, "");
}

export function matchesPage(page: Page, { selector, text }: PageMatcher): boolean {
  const elements = page.root.find(selector);
  if (elements.length === 0) return false;
  return text === undefined || foldWording(elements.text()).includes(foldWording(text));
}

export function readText(scope: Selection, selector: string): string {
  const element = scope.find(selector).first();
  if (element.length === 0) throw new SiteError("unrecognized_page", `Nothing matches ${selector}`);
  return element.text().replace(/\s+/g, " ").trim();
}

/** Returns the elements as the site wrote them. Serialising would close a truncated table. */
export function readSource({ html, root }: Page, selector: string): string {
  const elements = root.find(selector).toArray();
  return elements
    .map(({ startIndex, endIndex }) => html.slice(startIndex ?? 0, (endIndex ?? html.length) + 1))
    .join("\n");
}

export function splitSelection(selection: Selection): Selection[] {
  return Array.from({ length: selection.length }, (_, index) => selection.eq(index));
}
