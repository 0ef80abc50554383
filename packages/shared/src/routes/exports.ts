import { z } from "zod";
import { monthSchema } from "../dates";
import { languageSchema } from "../profile";
import { defineRoute } from "./definition";

/** `language` sets the headers and category names. It defaults to the user's. */
const exportQuerySchema = z.object({ language: languageSchema.optional() });

export const exportRoutes = {
  exportLedger: defineRoute({
    method: "get",
    path: "/exports/ledger",
    summary: "Download the transactions that the plan shows, or one month of them, as CSV",
    access: "user",
    query: exportQuerySchema.extend({ month: monthSchema.optional() }),
    responseMediaType: "text/csv",
    responses: { 200: z.string() },
  }),
  exportBackup: defineRoute({
    method: "get",
    path: "/exports/backup",
    summary: "Download every transaction with its original values. Free is 402 backup_locked",
    access: "user",
    query: exportQuerySchema,
    responseMediaType: "text/csv",
    responses: { 200: z.string() },
  }),
};
