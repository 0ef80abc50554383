import { toLedgerDate } from "@tsuzuri/shared";
import { addMinutes } from "date-fns/addMinutes";
import { forEachInSteps, type Resumable } from "../../common/resumable";
import { parseAmountCell } from "../cells/amount-cell";
import { isYen } from "../cells/currency";
import { parseCompleteDate } from "../cells/date-cell";
import { parseIdCell } from "../cells/id-cell";
import { createMultipleAccountsError, type DraftRow, type StatementDraft } from "../draft";
import { StatementError } from "../statement";
import { getField, type OfxAggregate, parseOfxStatements } from "./ofx-document";

/** `20260109112345.000[+9:JST]`, where everything after the date is optional. */
const TIMESTAMP = /^(\d{8})(?:(\d\d)(\d\d)[\d.]*)?\s*(?:\[([+-]?\d\d?(?:\.\d+)?)?(?::\w*)?\])?$/;

/** Japanese institutions omit the zone from local times, although OFX defaults to GMT. */
function parseTimestamp(text: string): string | undefined {
  const [, digits = "", hour, minute, offsetHours] = TIMESTAMP.exec(text) ?? [];
  const date = parseCompleteDate(digits);
  if (!date || !hour || !offsetHours) return date;
  const utcMinutes = (Number(hour) - Number(offsetHours)) * 60 + Number(minute);
  return parseCompleteDate(toLedgerDate(addMinutes(Date.parse(date), utcMinutes)));
}

function readAmount(aggregate: OfxAggregate, fieldName: string): number {
  const amount = parseAmountCell(getField(aggregate, fieldName).replace(/\.0*$/, ""));
  if (typeof amount === "number") return amount;
  throw new StatementError(
    "statement_invalid_amount",
    aggregate.lineNumber,
    `The amount in <${fieldName.toUpperCase()}> is missing or not a whole number of yen.`,
  );
}

function readTransaction(transaction: OfxAggregate): DraftRow {
  const { lineNumber } = transaction;
  const pending = transaction.name === "stmttrnp";
  const dateField = pending ? "dttran" : "dtposted";
  const date = parseTimestamp(getField(transaction, dateField));
  if (!date) {
    throw new StatementError(
      "statement_invalid_date",
      lineNumber,
      `<${dateField.toUpperCase()}> is missing or not a valid date.`,
    );
  }
  const name = getField(transaction, "name");
  const memo = getField(transaction, "memo");
  return {
    lineNumber,
    kind: "transaction",
    rawId: parseIdCell(getField(transaction, "fitid")),
    dateCell: { kind: "complete", date },
    printedAmount: readAmount(transaction, "trnamt"),
    direction: getField(transaction, "trntype") === "DEBIT" ? "outflow" : "inflow",
    signConvention: "signed",
    // NAME is limited to 32 characters, so MEMO often repeats it in full.
    description: memo.startsWith(name) ? memo : `${name} ${memo}`.trim(),
    pending,
    balance: null,
  };
}

function findChild(aggregate: OfxAggregate, name: string): OfxAggregate | undefined {
  return aggregate.children.find((child) => child.name === name);
}

function assertSingleAccount(statements: OfxAggregate[]): void {
  const accountId = getField(statements[0], "acctid");
  const other = statements.find((statement) => getField(statement, "acctid") !== accountId);
  if (other) throw createMultipleAccountsError(other.lineNumber);
}

function readPeriodAndBalance(statement: OfxAggregate, draft: StatementDraft): void {
  draft.declaredPeriod = {
    from: parseTimestamp(getField(statement, "dtstart")),
    to: parseTimestamp(getField(statement, "dtend")),
  };
  const balance = findChild(statement, "ledgerbal");
  if (!balance || getField(balance, "balamt") === "") return;
  const date = parseTimestamp(getField(balance, "dtasof"));
  if ((date ?? "") >= (draft.declaredBalance.date ?? "")) {
    draft.declaredBalance = { amount: readAmount(balance, "balamt"), date };
  }
}

export function* readOfx(text: string, draft: StatementDraft): Resumable {
  const statements = yield* parseOfxStatements(text);
  const yenStatements = statements.filter((statement) => isYen(getField(statement, "curdef")));
  assertSingleAccount(yenStatements);
  draft.hasStableIds = true;
  for (const statement of yenStatements) readPeriodAndBalance(statement, draft);

  for (const statement of statements) {
    yield* forEachInSteps(statement.children, (child) => {
      if (!child.name.startsWith("stmttrn")) return;
      const currency =
        getField(findChild(child, "currency"), "cursym") || getField(statement, "curdef");
      if (isYen(currency)) draft.addRow(readTransaction(child));
      else draft.omitRow("foreign_currency");
    });
  }
}
