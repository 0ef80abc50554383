/** Decides which ledger rows a request may see. Lists and totals both use it. */
import { getEntitlements, type DateRange, type LedgerScope } from "@tsuzuri/shared";
import { and, between, eq, gte, inArray, isNull, or, type SQL } from "drizzle-orm";
import { loadOwnedAccount } from "../accounts/account-access";
import type { Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import { loadOwnedGroup } from "../groups/queries";
import { loadEntitlements } from "../subscriptions/entitlements";
import { ledger } from "./tables";

export interface LedgerRequest extends LedgerScope {
  userId: string;
  now: Date;
  /** All of the history if absent. */
  range?: DateRange;
}

export interface LedgerFilter {
  condition: SQL | undefined;
  /** The first visible date, if the plan hides part of the requested range. */
  hiddenBefore: string | null;
}

/** Throws a 402 if the plan hides `date`. */
export function assertDateIsVisible(date: string, historyStartDate: string | null): void {
  if (historyStartDate === null || date >= historyStartDate) return;
  const message = `The free plan shows history from ${historyStartDate}.`;
  throw new HttpError(402, "history_locked", message, { historyStartDate });
}

async function resolveGroupScope(db: Queryable, { userId, groupId }: LedgerRequest) {
  if (!groupId) return undefined;
  const { accountIds, includesCash } = await loadOwnedGroup(db, userId, groupId);
  const isMemberRow = inArray(ledger.accountId, accountIds);
  return includesCash ? or(isMemberRow, isNull(ledger.accountId)) : isMemberRow;
}

async function resolveAccountScope(db: Queryable, { userId, accountId }: LedgerRequest) {
  if (!accountId) return undefined;
  await loadOwnedAccount(db, { userId, params: { id: accountId } });
  return eq(ledger.accountId, accountId);
}

/** Returns null without a query if even the free plan shows the whole range. */
async function resolveHistoryStart(db: Queryable, { userId, now, range }: LedgerRequest) {
  const freeStartDate = getEntitlements(null, now).historyStartDate;
  if (range && freeStartDate && range.from >= freeStartDate) return null;
  return (await loadEntitlements(db, userId, now)).historyStartDate;
}

/** Throws a 404 for another user's account or group, and a 402 if the whole range is hidden. */
export async function resolveLedgerFilter(
  db: Queryable,
  request: LedgerRequest,
): Promise<LedgerFilter> {
  const { userId, range } = request;
  const scopeCondition = and(
    await resolveGroupScope(db, request),
    await resolveAccountScope(db, request),
  );
  const historyStartDate = await resolveHistoryStart(db, request);
  if (range) assertDateIsVisible(range.to, historyStartDate);
  const isPartlyHidden = historyStartDate !== null && (!range || range.from < historyStartDate);
  return {
    condition: and(
      eq(ledger.userId, userId),
      scopeCondition,
      range && between(ledger.date, range.from, range.to),
      isPartlyHidden ? gte(ledger.date, historyStartDate) : undefined,
    ),
    hiddenBefore: isPartlyHidden ? historyStartDate : null,
  };
}
