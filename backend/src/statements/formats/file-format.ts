/// <reference lib="es2024.string" />
import { StatementError } from "../statement";

/** The leading bytes, in hexadecimal, of files that people mistake for a readable statement. */
const BINARY_SIGNATURES = new Map([
  ["25504446", "a PDF"],
  ["504b0304", "an Excel workbook or a ZIP archive"],
  ["d0cf11e0", "an Excel workbook"],
  ["89504e47", "an image"],
  ["ffd8ffe0", "an image"],
  ["ffd8ffe1", "an image"],
]);
const SIGNATURE_LENGTH = 4;
const PROLOG_LENGTH = 2000;

function createFormatError(fileKind: string): StatementError {
  return new StatementError(
    "statement_unsupported_format",
    null,
    `The file is ${fileKind}. Upload the statement as CSV, OFX or HTML.`,
  );
}

export function assertNotBinary(bytes: Uint8Array): void {
  const signature = Buffer.from(bytes.subarray(0, SIGNATURE_LENGTH)).toString("hex");
  const fileKind = BINARY_SIGNATURES.get(signature);
  if (fileKind) throw createFormatError(fileKind);
}

export function identifyFormat(text: string): "csv" | "html" | "ofx" {
  const prolog = text.trimStart().slice(0, PROLOG_LENGTH);
  if (prolog === "") throw new StatementError("statement_empty", null, "The file is empty.");
  if (text.includes("\0") || !text.isWellFormed()) {
    throw createFormatError("binary data, or text with a NUL or an invalid character");
  }

  if (/^OFXHEADER/i.test(prolog)) return "ofx";
  if (!/^<[a-z!?]/i.test(prolog)) return "csv";
  return /<\??OFX\b/i.test(prolog) ? "ofx" : "html";
}
