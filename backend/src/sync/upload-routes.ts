import { routes, toLedgerDate } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import pLimit from "p-limit";
import { loadOwnedAccount, runWithWritableAccount } from "../accounts/account-access";
import { uploads } from "../accounts/tables";
import { HttpError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import { runInSlices } from "../common/resumable";
import { implementRoute, type RouteImplementation } from "../common/routing";
import type { CoreServices } from "../common/services";
import { readStatementPages } from "../statements/read-statement";
import { StatementError, type ReadOptions } from "../statements/statement";
import { undoUpload } from "../transactions/removal";
import { storeUpload } from "./upload";

const UPLOAD_LIMIT = { name: "uploads", maxHits: 200, windowSeconds: 3600 };
/** A process handles larger files one at a time, which bounds its memory and its connections. */
const MAX_CONCURRENT_FILE_BYTES = 2 * 1024 * 1024;

async function readUploadedStatement(bytes: Uint8Array, options: ReadOptions) {
  try {
    return await runInSlices(readStatementPages([bytes], options));
  } catch (error) {
    if (!(error instanceof StatementError)) throw error;
    const { code, message, lineNumber } = error;
    throw new HttpError(422, code, message, lineNumber === null ? undefined : { lineNumber });
  }
}

export function createUploadRoutes(services: CoreServices): RouteImplementation[] {
  const { db, clock } = services;
  const uploadLimiter = createRateLimiter(services, UPLOAD_LIMIT);
  const enqueueLargeUpload = pLimit(1);

  return [
    implementRoute(routes.uploadStatement, async (request) => {
      const { institutionType } = await loadOwnedAccount(db, request);
      await uploadLimiter.consume(request.userId);

      async function importFile() {
        const now = clock.now();
        const statement = await readUploadedStatement(request.body, {
          today: toLedgerDate(now),
          accountType: institutionType,
        });
        const requestedSubAccountId = request.query.subAccountId;
        return runWithWritableAccount(services, request, (tx, account) =>
          storeUpload(tx, { account, statement, requestedSubAccountId, now }),
        );
      }
      const isLarge = request.body.length > MAX_CONCURRENT_FILE_BYTES;
      const body = await (isLarge ? enqueueLargeUpload(importFile) : importFile());
      return { status: 200, body };
    }),

    implementRoute(routes.undoUpload, async (request) => {
      const uploadId = request.params.uploadId.toLowerCase();
      await runWithWritableAccount(services, request, async (tx, account) => {
        await undoUpload(tx, { account, uploadId, now: clock.now() });
        await tx.delete(uploads).where(eq(uploads.id, uploadId));
      });
      return { status: 204 };
    }),
  ];
}
