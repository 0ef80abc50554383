import { MAX_STATEMENT_ROWS } from "@tsuzuri/shared";
import type { Resumable } from "../../common/resumable";
import { createRowLimitError } from "../draft";
import { StatementError } from "../statement";
import { type MarkupHandler, parseMarkup } from "./markup";

/** An OFX aggregate with its descendant values, keyed by lower-case tag name. */
export interface OfxAggregate {
  name: string;
  lineNumber: number;
  fields: Map<string, string>;
  children: OfxAggregate[];
}

const STATEMENT_AGGREGATES = new Set(["stmtrs", "ccstmtrs"]);
/** The others are flattened into their parent. `availbal` is kept apart for its own `balamt`. */
const KEPT_AGGREGATES = new Set([
  ...STATEMENT_AGGREGATES,
  ...["status", "stmttrn", "stmttrnp", "currency", "ledgerbal", "availbal"],
]);
const MAX_AGGREGATE_COUNT = MAX_STATEMENT_ROWS * 2;
const MAX_VALUE_LENGTH = 5000;

/** OFX 1 leaves value elements unclosed, so a value is the text between a tag and the next. */
class OfxHandler implements MarkupHandler {
  readonly aggregates: OfxAggregate[] = [];
  private readonly openAggregates: OfxAggregate[] = [];
  private fieldName: string | null = null;
  private aggregateCount = 0;

  openElement(name: string, lineNumber: number): void {
    const parent = this.openAggregates.at(-1);
    if (!KEPT_AGGREGATES.has(name)) {
      this.fieldName = name;
      parent?.fields.set(name, "");
      return;
    }
    this.fieldName = null;
    this.aggregateCount += 1;
    if (this.aggregateCount > MAX_AGGREGATE_COUNT) throw createRowLimitError(lineNumber);
    if (parent?.name === name) throw createUnclosedError(parent);
    const aggregate = { name, lineNumber, fields: new Map<string, string>(), children: [] };
    (parent?.children ?? this.aggregates).push(aggregate);
    this.openAggregates.push(aggregate);
  }

  addText(text: string): void {
    const aggregate = this.openAggregates.at(-1);
    if (!aggregate || !this.fieldName) return;
    const value = (aggregate.fields.get(this.fieldName) ?? "") + text;
    if (value.length > MAX_VALUE_LENGTH) {
      throw new StatementError(
        "statement_malformed",
        aggregate.lineNumber,
        `A value is longer than ${MAX_VALUE_LENGTH} characters.`,
      );
    }
    aggregate.fields.set(this.fieldName, value);
  }

  closeElement(name: string, isTruncated: boolean): void {
    this.fieldName = null;
    if (!KEPT_AGGREGATES.has(name)) return;
    const aggregate = this.openAggregates.pop();
    if (aggregate && isTruncated) throw createUnclosedError(aggregate);
  }
}

function createUnclosedError({ name, lineNumber }: OfxAggregate): StatementError {
  return new StatementError(
    "statement_malformed",
    lineNumber,
    `<${name.toUpperCase()}> is not closed. The file may be truncated.`,
  );
}

export function getField(aggregate: OfxAggregate | undefined, name: string): string {
  return aggregate?.fields.get(name)?.trim() ?? "";
}

/** Returns the bank and card statements of an OFX 1 (SGML) or OFX 2 (XML) file: at least one. */
export function* parseOfxStatements(text: string): Resumable<OfxAggregate[]> {
  const handler = new OfxHandler();
  yield* parseMarkup(text, handler, { xmlMode: true });
  const statements = handler.aggregates.filter(({ name }) => STATEMENT_AGGREGATES.has(name));
  if (statements.length > 0) return statements;

  const failure = handler.aggregates.find((status) => /^\d{4,5}$/.test(getField(status, "code")));
  throw new StatementError(
    "statement_unknown_layout",
    failure?.lineNumber ?? null,
    failure
      ? `The OFX file holds error ${getField(failure, "code")} instead of a statement.`
      : "The OFX file holds no bank or card statement.",
  );
}
