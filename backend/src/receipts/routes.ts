import { getReceiptImageUri, routes } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { runWithUserLock } from "../auth/user-lock";
import { NotFoundError } from "../common/http-error";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { createManualEntry } from "../transactions/manual-entries";
import { loadVisibleRow } from "../transactions/queries";
import { serializeTransaction } from "../transactions/serialize";
import { suggestCategory } from "./category-suggestion";
import { receipts } from "./tables";

export function createReceiptRoutes({ db, clock }: CoreServices) {
  return [
    implementRoute(routes.createReceipt, async ({ userId, body: { receipt, ...entry } }) => {
      const { id, date, amount, description: storeName = "" } = entry;
      const now = clock.now();
      const { isRetry, row } = await runWithUserLock(db, userId, async (tx) => {
        const result = await createManualEntry(tx, { userId, now }, { ...entry, receiptId: id });
        if (!result.isRetry) {
          await tx
            .insert(receipts)
            .values({ ...receipt, id, userId, storeName, date, total: Math.abs(amount) });
        }
        return result;
      });
      return { status: isRetry ? 200 : 201, body: serializeTransaction(row, now) };
    }),

    implementRoute(routes.suggestReceiptCategory, async ({ userId, body }) => {
      return { status: 200, body: { categoryId: await suggestCategory(db, userId, body) } };
    }),

    implementRoute(routes.getReceipt, async ({ userId, params }) => {
      const { id } = await loadVisibleRow(db, { userId, now: clock.now() }, params.id);
      const [receipt] = await db.select().from(receipts).where(eq(receipts.id, id));
      if (!receipt) throw new NotFoundError("Receipt");
      return { status: 200, body: { ...receipt, imageUri: getReceiptImageUri(userId, id) } };
    }),
  ];
}
