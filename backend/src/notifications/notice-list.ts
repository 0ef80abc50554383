import type { Notice } from "@tsuzuri/shared";
import { and, count, desc, eq, gte, isNull, lt, lte, not, or } from "drizzle-orm";
import { accounts, type AccountRecord } from "../accounts/tables";
import type { Queryable } from "../common/database";
import { NotFoundError } from "../common/http-error";
import { toPage } from "../common/pagination";
import { loadEntitlements } from "../subscriptions/entitlements";
import { loadTransactionsById, type LedgerCaller } from "../transactions/queries";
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
  const page = toPage(rows, PAGE_SIZE, ({ notice }) => String(notice.sequence));
  const transactionIds = page.items.flatMap(({ notice }) => notice.transactionId ?? []);
  const isOwnRow = eq(ledger.userId, caller.userId);
  const transactionsById = await loadTransactionsById(db, isOwnRow, transactionIds, caller.now);

  const items = page.items.flatMap(({ notice, account }): Notice | [] => {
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
  return { items, nextCursor: page.nextCursor };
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
