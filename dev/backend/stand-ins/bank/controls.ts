import type { Clock } from "@tsuzuri/backend/common/clock";
import { toLedgerDate } from "@tsuzuri/shared";
import { Router, type ErrorRequestHandler } from "express";
import { z } from "zod";
import {
  behaviorSchema,
  loginSchema,
  transactionSchema,
  UnknownLoginError,
  type LoginStore,
} from "./logins";

const loginChangesSchema = behaviorSchema.extend({ password: z.string().optional() });
const newTransactionSchema = transactionSchema
  .partial({ date: true })
  .extend({ subAccountName: z.string().optional() });

const handleUnknownLogin: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof UnknownLoginError)) return next(error);
  response.status(404).json({ error: { code: "not_found", message: error.message } });
};

export function createBankControls(logins: LoginStore, clock: Clock): Router {
  const controls = Router();
  controls.get("/bank/logins", (_request, response) => {
    response.json({ items: logins.listLogins() });
  });
  controls.get("/bank/logins/:loginId", ({ params }, response) => {
    response.json(logins.getAttempts(params.loginId));
  });
  controls.put("/bank/logins/:loginId", ({ params, body }, response) => {
    logins.setLogin(params.loginId, loginSchema.parse(body));
    response.json(logins.getAttempts(params.loginId));
  });
  controls.patch("/bank/logins/:loginId", ({ params, body }, response) => {
    logins.updateLogin(params.loginId, loginChangesSchema.parse(body));
    response.json(logins.getAttempts(params.loginId));
  });
  controls.post("/bank/logins/:loginId/transactions", ({ params, body }, response) => {
    const { subAccountName, ...fields } = newTransactionSchema.parse(body);
    const transaction = { ...fields, date: fields.date ?? toLedgerDate(clock.now()) };
    logins.appendTransaction(params.loginId, transaction, subAccountName);
    response.status(201).json(transaction);
  });
  controls.use(handleUnknownLogin);
  return controls;
}
