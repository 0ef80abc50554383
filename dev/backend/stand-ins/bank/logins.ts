import { ledgerDateSchema, subAccountKindSchema } from "@tsuzuri/shared";
import { z } from "zod";
import type { StateStore } from "../../state-store";

export const transactionSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  date: ledgerDateSchema,
  /** Outflows are negative. */
  amount: z.int(),
  description: z.string(),
  pending: z.boolean().nullish(),
});
export type BankTransaction = z.infer<typeof transactionSchema>;

const ledgerSchema = z.object({
  /** Debt is negative. Absent if the bank does not show one. */
  balance: z.int().nullish(),
  transactions: z.array(transactionSchema).default(() => []),
});
export type BankLedger = z.infer<typeof ledgerSchema>;

export const behaviorSchema = z.object({
  /** `maintenance` shows as soon as the site knows the ID; the others follow a correct password. */
  state: z
    .enum([
      "ok",
      "maintenance",
      "needs_otp",
      "password_expired",
      "secret_question",
      "notice",
      "locked",
      "session_in_use",
    ])
    .optional(),
  /** Delays the reply to the password. */
  delayMs: z.int().min(0).max(600_000).optional(),
  /** Replaces the reply at `failureStage`. */
  failure: z
    .enum(["http_500", "hang", "disconnect", "unrecognized_page", "echo_credentials"])
    .nullish(),
  /** `password` unless given. `login_id` precedes the password on sites with two login pages. */
  failureStage: z.enum(["login_id", "password", "statement", "logout"]).optional(),
});
export type LoginBehavior = z.infer<typeof behaviorSchema>;

export const loginSchema = z.object({
  password: z.string(),
  ...behaviorSchema.shape,
  ...ledgerSchema.shape,
  /** In addition to the main sub-account, which `balance` and `transactions` describe. */
  subAccounts: z
    .array(ledgerSchema.extend({ name: z.string().min(1), kind: subAccountKindSchema }))
    .default(() => []),
});
export type StandInLogin = z.output<typeof loginSchema>;
export type StandInLoginInput = z.input<typeof loginSchema>;

interface AttemptCounts {
  attempts: number;
  rejected: number;
}

export class UnknownLoginError extends Error {}

/** The logins that every stand-in site accepts. */
export function createLoginStore(state: StateStore) {
  const logins = new Map(state.load<[string, StandInLogin][]>("bank-logins", []));
  const attemptCounts = new Map(state.load<[string, AttemptCounts][]>("bank-attempts", []));

  /** `toJSON` defers the copy, which a store that keeps nothing never makes. */
  const saveMap = (name: string, map: Map<string, unknown>) =>
    state.save(name, { toJSON: () => [...map] });

  function requireLogin(loginId: string): StandInLogin {
    const login = logins.get(loginId);
    if (!login) throw new UnknownLoginError("No login has this loginId.");
    return login;
  }

  function getAttempts(loginId: string): AttemptCounts {
    return attemptCounts.get(loginId) ?? { attempts: 0, rejected: 0 };
  }

  return {
    getAttempts,
    findLogin: (loginId: string) => logins.get(loginId),

    listLogins: () =>
      [...logins].map(([loginId, login]) => ({
        loginId,
        password: login.password,
        state: login.state ?? "ok",
        failure: login.failure ?? null,
        balance: login.balance ?? null,
        transactionCount: login.transactions.length,
        subAccountNames: login.subAccounts.map(({ name }) => name),
        ...getAttempts(loginId),
      })),

    /** Replaces all that the bank shows for `loginId`, and keeps its attempt counts. */
    setLogin: (loginId: string, login: StandInLoginInput): void => {
      logins.set(loginId, loginSchema.parse(login));
      saveMap("bank-logins", logins);
    },

    updateLogin: (loginId: string, changes: Partial<StandInLoginInput>): void => {
      logins.set(loginId, loginSchema.parse({ ...requireLogin(loginId), ...changes }));
      saveMap("bank-logins", logins);
    },

    /** Adds to the main sub-account unless `subAccountName` is given, and adjusts a known balance. */
    appendTransaction: (
      loginId: string,
      transaction: BankTransaction,
      subAccountName?: string,
    ): void => {
      const login = requireLogin(loginId);
      const ledger =
        subAccountName === undefined
          ? login
          : login.subAccounts.find(({ name }) => name === subAccountName);
      if (!ledger) throw new UnknownLoginError("The login has no such subAccountName.");
      ledger.transactions.push(transaction);
      if (typeof ledger.balance === "number") ledger.balance += transaction.amount;
      saveMap("bank-logins", logins);
    },

    recordAttempt: (loginId: string, isRejected: boolean): void => {
      const { attempts, rejected } = getAttempts(loginId);
      attemptCounts.set(loginId, {
        attempts: attempts + 1,
        rejected: rejected + Number(isRejected),
      });
      saveMap("bank-attempts", attemptCounts);
    },
  };
}
export type LoginStore = ReturnType<typeof createLoginStore>;
