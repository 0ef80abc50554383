import { routes } from "@tsuzuri/shared";
import { runWithUserLock } from "../auth/user-lock";
import type { Queryable } from "../common/database";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { editTransaction } from "./edit";
import { createManualEntry, deleteManualEntry } from "./manual-entries";
import { listTransactions, loadVisibleRow, type LedgerCaller } from "./queries";
import { answerSuggestion, listReviewItems, listSuggestedPairs } from "./review";
import { serializeTransaction } from "./serialize";

export function createTransactionRoutes({ db, clock }: CoreServices) {
  const toCaller = (userId: string): LedgerCaller => ({ userId, now: clock.now() });

  function writeLedger<Result>(
    userId: string,
    write: (tx: Queryable, caller: LedgerCaller) => Promise<Result>,
  ): Promise<Result> {
    return runWithUserLock(db, userId, (tx) => write(tx, toCaller(userId)));
  }

  return [
    implementRoute(routes.listTransactions, async ({ userId, query }) => {
      return { status: 200, body: await listTransactions(db, toCaller(userId), query) };
    }),

    implementRoute(routes.getTransaction, async ({ userId, params }) => {
      const row = await loadVisibleRow(db, toCaller(userId), params.id);
      return { status: 200, body: serializeTransaction(row, clock.now()) };
    }),

    implementRoute(routes.createTransaction, async ({ userId, body }) => {
      const { isRetry, row } = await writeLedger(userId, (tx, caller) =>
        createManualEntry(tx, caller, body),
      );
      return { status: isRetry ? 200 : 201, body: serializeTransaction(row, clock.now()) };
    }),

    implementRoute(routes.updateTransaction, async ({ userId, params, body }) => {
      const transaction = await writeLedger(userId, (tx, caller) =>
        editTransaction(tx, caller, params.id, body),
      );
      return { status: 200, body: transaction };
    }),

    implementRoute(routes.deleteTransaction, async ({ userId, params }) => {
      await writeLedger(userId, (tx, caller) => deleteManualEntry(tx, caller, params.id));
      return { status: 204 };
    }),

    implementRoute(routes.listReviewItems, async ({ userId }) => {
      return { status: 200, body: await listReviewItems(db, toCaller(userId)) };
    }),

    implementRoute(routes.listSuggestedPairs, async ({ userId }) => {
      return { status: 200, body: await listSuggestedPairs(db, toCaller(userId)) };
    }),

    implementRoute(routes.confirmPair, async ({ userId, body }) => {
      const answer = { ...body, isConfirmed: true };
      await writeLedger(userId, (tx, caller) => answerSuggestion(tx, caller, answer));
      return { status: 204 };
    }),

    implementRoute(routes.dismissPair, async ({ userId, body }) => {
      const answer = { ...body, isConfirmed: false };
      await writeLedger(userId, (tx, caller) => answerSuggestion(tx, caller, answer));
      return { status: 204 };
    }),
  ];
}
