import type { BankStandIn } from "@tsuzuri/dev-backend/stand-ins/bank/index";
import type {
  BankTransaction,
  StandInLoginInput,
} from "@tsuzuri/dev-backend/stand-ins/bank/logins";
import { randomUUID } from "node:crypto";

export type BankLoginOptions = Partial<StandInLoginInput> & { loginId?: string };

/** Creates a login at the stand-in bank, with a unique ID unless `options` gives one. */
export function createBankLogin(
  { standIns: { bank } }: { standIns: { bank: BankStandIn } },
  options: BankLoginOptions = {},
) {
  const { loginId = `user-${randomUUID()}`, password = "bank-password", ...content } = options;
  bank.setLogin(loginId, { password, ...content });
  return {
    credentials: { loginId, password },
    /** Changes the given fields and keeps the rest. */
    update: (changes: Partial<StandInLoginInput>) => bank.updateLogin(loginId, changes),
    appendTransaction: (transaction: BankTransaction, subAccountName?: string) =>
      bank.appendTransaction(loginId, transaction, subAccountName),
    getAttempts: () => bank.getAttempts(loginId),
    countOpenSessions: () => bank.countOpenSessions(loginId),
  };
}
