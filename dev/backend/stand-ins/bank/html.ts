import type { Request, Response } from "express";
import iconv from "iconv-lite";
import { parse as parseQueryString } from "node:querystring";

export type Charset = "Shift_JIS" | "UTF-8";

/** Also escapes everything outside ASCII, so that any text survives a Shift_JIS page. */
export function escapeHtml(text: string): string {
  return text.replace(/[<>&"']|[^ -~]/gu, (character) => `&#${character.codePointAt(0)};`);
}

export function renderHiddenInput(name: string, value: string | number): string {
  return `<input type="hidden" name="${name}" value="${escapeHtml(String(value))}">`;
}

export function sendHtml(response: Response, charset: Charset, title: string, body: string): void {
  const head = `<head><meta charset="${charset}"><title>${title}</title></head>`;
  const html = `<!DOCTYPE html><html lang="ja">${head}<body>${body}</body></html>`;
  response.setHeader("Content-Type", `text/html; charset=${charset}`);
  response.end(iconv.encode(html, charset));
}

/** UTF-8 files start with a byte order mark, as those of Japanese institutions do. */
export function sendFile(
  response: Response,
  charset: Charset,
  fileName: string,
  text: string,
): void {
  response.setHeader("Content-Type", "application/octet-stream");
  response.setHeader("Content-Disposition", `attachment; filename="${fileName}"`);
  response.end(iconv.encode(text, charset, { addBOM: charset === "UTF-8" }));
}

function decodeComponent(component: string, charset: Charset): string {
  const binary = component.replace(/%([\da-f]{2})/gi, (_match, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return iconv.decode(Buffer.from(binary, "latin1"), charset, { stripBOM: false });
}

/** Returns a getter of the posted form's fields, which gives "" for an absent one. */
export function parseForm(request: Request, charset: Charset): (name: string) => string {
  const fields = parseQueryString(typeof request.body === "string" ? request.body : "", "&", "=", {
    decodeURIComponent: (component) => decodeComponent(component, charset),
  });
  return (name) => String(fields[name] ?? "");
}
