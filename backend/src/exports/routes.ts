import { getMonthRange, routes, type Language } from "@tsuzuri/shared";
import { Readable } from "node:stream";
import { loadUser } from "../auth/users";
import { loadCategories } from "../categories/user-categories";
import { HttpError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { loadEntitlements } from "../subscriptions/entitlements";
import { resolveLedgerFilter } from "../transactions/ledger-filter";
import { listBackupColumns, listLedgerColumns } from "./columns";
import { generateLedgerCsv } from "./ledger-csv";

const EXPORT_RATE_LIMIT = { name: "exports", maxHits: 60, windowSeconds: 3600 };

interface ExportRequest {
  userId: string;
  month?: string;
  language?: Language;
  fileName: string;
  listColumns: typeof listLedgerColumns;
}

export function createExportRoutes(services: CoreServices) {
  const { db, clock } = services;
  const rateLimiter = createRateLimiter(services, EXPORT_RATE_LIMIT);

  async function createCsvResponse(request: ExportRequest) {
    const { userId, month, fileName, listColumns } = request;
    await rateLimiter.consume(userId);
    const now = clock.now();
    const range = month ? getMonthRange(month) : undefined;
    const { condition } = await resolveLedgerFilter(db, { userId, now, range });
    const language = request.language ?? (await loadUser(db, userId)).language;
    const columns = listColumns(language, await loadCategories(db, userId));
    return {
      status: 200 as const,
      headers: { "Content-Disposition": `attachment; filename="${fileName}"` },
      body: Readable.from(generateLedgerCsv(db, { condition, columns, language, now })),
    };
  }

  return [
    implementRoute(routes.exportLedger, ({ userId, query }) => {
      const fileName = "tsuzuri-ledger.csv";
      return createCsvResponse({ ...query, userId, fileName, listColumns: listLedgerColumns });
    }),

    implementRoute(routes.exportBackup, async ({ userId, query }) => {
      const { plan } = await loadEntitlements(db, userId, clock.now());
      if (plan !== "premium") {
        throw new HttpError(402, "backup_locked", "The backup download needs the premium plan.");
      }
      const fileName = "tsuzuri-backup.csv";
      return createCsvResponse({ ...query, userId, fileName, listColumns: listBackupColumns });
    }),
  ];
}
