import { createTextSchema, ledgerDateSchema } from "@tsuzuri/shared";
import fc from "fast-check";
import { expect, it } from "vitest";
import { z } from "zod";
import { decodeText } from "../decode-text";
import { readStatement } from "../read-statement";
import { StatementError } from "../statement";
import { DEFAULT_OPTIONS } from "./read-text";
import { SAMPLES } from "./samples";

const PARAMETERS = { seed: 20270107, numRuns: 1500 };
const TOKENS = [
  ",",
  '"',
  "\n",
  "\t",
  "-",
  ".",
  "0",
  "99999",
  "/",
  "年",
  "〃",
  "■",
  "<",
  ">",
  "&#0;",
  "<td>",
  "<table>",
  "</tr>",
  "<STMTTRN>",
  "[+99:X]",
  "T00:00Z",
  "合計",
  "USD",
  "",
];

const datedAmountSchema = z.object({ date: ledgerDateSchema, amount: z.int() });
const storableStatementSchema = z.object({
  rows: z.array(datedAmountSchema.extend({ description: createTextSchema(20_000) })),
  balances: z.array(datedAmountSchema),
  period: z.object({ from: ledgerDateSchema, to: ledgerDateSchema }).nullable(),
});

function expectStatementOrTypedError(bytes) {
  try {
    storableStatementSchema.parse(readStatement(bytes, DEFAULT_OPTIONS));
  } catch (error) {
    expect(error).toBeInstanceOf(StatementError);
  }
}

function createEditsArbitrary(insertion) {
  return fc.array(fc.record({ offset: fc.nat(), deleteCount: fc.nat(6), insertion }), {
    minLength: 1,
    maxLength: 4,
  });
}

function applyEdits(elements, edits) {
  return edits.reduce(
    (edited, { offset, deleteCount, insertion }) =>
      edited.toSpliced(offset % edited.length, deleteCount, insertion),
    [...elements],
  );
}

it("gives a statement or a StatementError for arbitrary bytes", () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: "medium" }), expectStatementOrTypedError),
    PARAMETERS,
  );
});

it("gives a statement or a StatementError for a sample with mutated bytes", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SAMPLES),
      createEditsArbitrary(fc.nat(255)),
      ({ bytes }, edits) => {
        expectStatementOrTypedError(Buffer.from(applyEdits(bytes, edits)));
      },
    ),
    PARAMETERS,
  );
});

it("gives a statement or a StatementError for CSV, OFX or HTML with mutated syntax", () => {
  const texts = SAMPLES.map(({ bytes }) => decodeText(bytes));
  const pages = texts.map(
    (text) => `<table><tr><td>${text.replaceAll(",", "<td>").replaceAll("\n", "<tr><td>")}</table>`,
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...texts, ...pages),
      createEditsArbitrary(fc.constantFrom(...TOKENS)),
      (text, edits) => {
        expectStatementOrTypedError(Buffer.from(applyEdits(text, edits).join("")));
      },
    ),
    PARAMETERS,
  );
});
