import type { Notice } from "@tsuzuri/shared";
import { and, count, desc, eq, gte, inArray, isNull, lt, lte, not, or } from "drizzle-orm";
import { accounts, type AccountRecord } from "../accounts/tables";
import type { Queryable } from "../common/database";
import { NotFoundError } from "../common/http-error";
import { loadEntitlements } from "../subscriptions/entitlements";
import type { LedgerCaller } from "../transactions/queries";
import { serializeTransaction } from "../transactions/serialize";
import { ledger, transactions } from "../transactions/tables";
import { notices, type NoticeRecord } from "./tables";

const PAGE_SIZE = 50;

export function hasSyncedSince(
  { lastSyncedAt }: Pick<AccountRecord, "lastSyncedAt">,
  notice: NoticeRecord,
): boolean {
  return lastSyncedAt !== null && lastSyncedAt > notice.createdAt;
}

/** Matches stopped links and the rows that the ledger shows. Needs a join with `transactions`. */
async function matchListedNotices(db: Queryable, { userId, now }: LedgerCaller) {
  const { historyStartDate } = await loadEntitlements(db, userId, now);
  const hasVisibleRow = and(
    eq(notices.kind, "transaction"),
    isNull(transactions.hiddenAt),
    historyStartDate ? gte(transactions.date, historyStartDate) : undefined,
  );
  return and(eq(notices.userId, userId), or(eq(notices.kind, "link_stopped"), hasVisibleRow));
}

async function loadTransactionsById(db: Queryable, ids: string[], now: Date) {
  const rows = await db.select().from(ledger).where(inArray(ledger.id, ids));
  return new Map(rows.map((row) => [row.id, serializeTransaction(row, now)]));
}

export async function listNotices(db: Queryable, caller: LedgerCaller, cursor?: string) {
  const isListed = await matchListedNotices(db, caller);
  const rows = await db
    .select({
      notice: notices,
      account: { id: accounts.id, name: accounts.displayName, lastSyncedAt: accounts.lastSyncedAt },
    })
    .from(notices)
    .innerJoin(accounts, eq(accounts.id, notices.accountId))
    .leftJoin(transactions, eq(transactions.id, notices.transactionId))
    .where(and(isListed, cursor ? lt(notices.sequence, Number(cursor)) : undefined))
    .orderBy(desc(notices.sequence))
    .limit(PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE);
  const transactionIds = page.flatMap(({ notice }) => notice.transactionId ?? []);
  const transactionsById = await loadTransactionsById(db, transactionIds, caller.now);

  const items = page.flatMap(({ notice, account }): Notice | [] => {
    const fields = {
      id: notice.id,
      isRead: notice.isRead,
      createdAt: notice.createdAt.toISOString(),
    };
    if (notice.transactionId) {
      const transaction = transactionsById.get(notice.transactionId);
      return transaction ? { ...fields, kind: "transaction", transaction } : [];
    }
    return {
      ...fields,
      kind: "link_stopped",
      accountId: account.id,
      accountName: account.name,
      isResolved: hasSyncedSince(account, notice),
    };
  });
  const lastRow = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return { items, nextCursor: lastRow ? String(lastRow.notice.sequence) : null };
}

export async function countUnreadNotices(db: Queryable, caller: LedgerCaller): Promise<number> {
  const isListed = await matchListedNotices(db, caller);
  const [result] = await db
    .select({ unreadCount: count() })
    .from(notices)
    .leftJoin(transactions, eq(transactions.id, notices.transactionId))
    .where(and(isListed, not(notices.isRead)));
  return result?.unreadCount ?? 0;
}

/** A notice that arrived after `newestId`, and that the user has therefore not seen, stays unread. */
export async function markNoticesRead(db: Queryable, userId: string, newestId: string) {
  const isOwn = eq(notices.userId, userId);
  const [newest] = await db
    .select({ sequence: notices.sequence })
    .from(notices)
    .where(and(isOwn, eq(notices.id, newestId)));
  if (!newest) throw new NotFoundError("Notice");
  await db
    .update(notices)
    .set({ isRead: true })
    .where(and(isOwn, not(notices.isRead), lte(notices.sequence, newest.sequence)));
}
