import {
  foldText,
  getMonthRange,
  ledgerDateSchema,
  parseTypedYen,
  type TransactionQuery,
} from "@tsuzuri/shared";
import { and, desc, eq, inArray, or, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { accounts, subAccounts } from "../accounts/tables";
import { findCategory } from "../categories/category-choice";
import type { Queryable } from "../common/database";
import { HttpError, NotFoundError } from "../common/http-error";
import { toPage } from "../common/pagination";
import { loadEntitlements } from "../subscriptions/entitlements";
import { assertDateIsVisible, resolveLedgerFilter } from "./ledger-filter";
import { serializeTransaction } from "./serialize";
import { ledger, type LedgerRow } from "./tables";

/** Who reads or writes the ledger, and when. */
export interface LedgerCaller {
  userId: string;
  now: Date;
}

const CURSOR_SEPARATOR = "_";
const cursorSchema = z.tuple([ledgerDateSchema, z.string().regex(/^\d{1,15}$/)]);

function matchRowsAfterCursor(cursor: string): SQL {
  const { data } = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!data) throw new HttpError(400, "invalid_cursor", "cursor: Expected a list's nextCursor");
  const [date, sequence] = data;
  return sql`(${ledger.date}, ${ledger.sequence}) < (${date}::date, ${sequence}::bigint)`;
}

/** Each word must be in the description or the memo, or be the amount. */
function matchSearchWords(query: string): SQL | undefined {
  const conditions = query.split(/\s+/).map((word) => {
    const foldedWord = foldText(word);
    // Folding drops hyphens and apostrophes, so a word made of them is searched as typed.
    if (!foldedWord) return sql`strpos(${ledger.description} || ${ledger.memo}, ${word}) > 0`;
    const amount = parseTypedYen(word);
    return or(
      sql`strpos(${ledger.searchText}, ${foldedWord}) > 0`,
      sql`strpos(${ledger.userSearchText}, ${foldedWord}) > 0`,
      amount === null ? undefined : sql`abs(${ledger.amount}) = ${Math.abs(amount)}`,
    );
  });
  return and(...conditions);
}

/** Throws a 404 for another user's id. Such an id matches no row, so only an empty list needs it. */
async function assertOwnFilterIds(
  db: Queryable,
  userId: string,
  { subAccountId, categoryId }: Pick<TransactionQuery, "subAccountId" | "categoryId">,
): Promise<void> {
  if (categoryId) await findCategory(db, userId, categoryId);
  if (!subAccountId) return;
  const [subAccount] = await db
    .select({ id: subAccounts.id })
    .from(subAccounts)
    .innerJoin(accounts, eq(accounts.id, subAccounts.accountId))
    .where(and(eq(subAccounts.id, subAccountId), eq(accounts.userId, userId)));
  if (!subAccount) throw new NotFoundError("Sub-account");
}

export async function listTransactions(
  db: Queryable,
  caller: LedgerCaller,
  { month, subAccountId, categoryId, q, cursor, limit, ...scope }: TransactionQuery,
) {
  const range = month ? getMonthRange(month) : undefined;
  const { condition, hiddenBefore } = await resolveLedgerFilter(db, { ...caller, ...scope, range });
  const rows = await db
    .select()
    .from(ledger)
    .where(
      and(
        condition,
        subAccountId ? eq(ledger.subAccountId, subAccountId) : undefined,
        categoryId ? eq(ledger.categoryId, categoryId) : undefined,
        q ? matchSearchWords(q) : undefined,
        cursor ? matchRowsAfterCursor(cursor) : undefined,
      ),
    )
    .orderBy(desc(ledger.date), desc(ledger.sequence))
    .limit(limit + 1);
  if (rows.length === 0) await assertOwnFilterIds(db, caller.userId, { subAccountId, categoryId });

  const page = toPage(rows, limit, (row) => row.date + CURSOR_SEPARATOR + row.sequence);
  const items = page.items.map((row) => serializeTransaction(row, caller.now));
  return { items, nextCursor: page.nextCursor, hiddenBefore };
}

/** Returns those of `ids` that meet `condition`. */
export async function loadTransactionsById(
  db: Queryable,
  condition: SQL | undefined,
  ids: string[],
  now: Date,
) {
  const rows = await db
    .select()
    .from(ledger)
    .where(and(condition, inArray(ledger.id, ids)));
  return new Map(rows.map((row) => [row.id, serializeTransaction(row, now)]));
}

/** Ignores the plan. Throws a 404 unless the row is the user's. */
export async function loadOwnRow(db: Queryable, userId: string, id: string): Promise<LedgerRow> {
  const [row] = await db
    .select()
    .from(ledger)
    .where(and(eq(ledger.id, id), eq(ledger.userId, userId)));
  if (!row) throw new NotFoundError("Transaction");
  return row;
}

/** Throws a 404 unless the row is the user's, and a 402 if the plan hides it. */
export async function loadVisibleRow(db: Queryable, { userId, now }: LedgerCaller, id: string) {
  const row = await loadOwnRow(db, userId, id);
  const { historyStartDate } = await loadEntitlements(db, userId, now);
  assertDateIsVisible(row.date, historyStartDate);
  return row;
}
