/** What the stand-in sites have in common. They differ in pages, forms and statement layouts. */
import type { Clock } from "@tsuzuri/backend/common/clock";
import { toLedgerDate } from "@tsuzuri/shared";
import type { Request } from "express";
import { setTimeout as sleep } from "node:timers/promises";
import type { LoginBehavior, LoginStore } from "./logins";
import { InjectedFailure, Refusal } from "./refusals";
import type { BankSession, SessionStore } from "./sessions";
import { listSubAccounts } from "./statement-rows";

export function createSiteServices(logins: LoginStore, sessions: SessionStore, clock: Clock) {
  function throwInjectedFailure(
    loginId: string,
    stage: LoginBehavior["failureStage"],
    password?: string,
  ) {
    const login = logins.findLogin(loginId);
    if (login?.failure && (login.failureStage ?? "password") === stage) {
      throw new InjectedFailure(login.failure, { loginId, password: password ?? login.password });
    }
  }

  /** Checks the hidden token too, if the request is one that carries it. */
  function requireSession(request: Request, token?: string): BankSession {
    const session = sessions.findSession(request);
    if (!session || (token !== undefined && token !== session.token)) {
      throw new Refusal("invalid_session");
    }
    return session;
  }

  function requireLogin(request: Request, token?: string) {
    const session = requireSession(request, token);
    const login = logins.findLogin(session.loginId);
    if (!session.isAuthenticated || !login) throw new Refusal("invalid_session");
    if (login.state === "maintenance") throw new Refusal("maintenance");
    return { session, login };
  }

  /** Returns the sub-account whose statement is requested. */
  function requireStatement(request: Request, accountNumber: string, token?: string) {
    const { session, login } = requireLogin(request, token);
    throwInjectedFailure(session.loginId, "statement");
    const subAccount = listSubAccounts(login, "").find(
      (candidate) => candidate.accountNumber === accountNumber,
    );
    if (!subAccount) throw new Refusal("invalid_session");
    return subAccount;
  }

  function acceptLoginId(session: BankSession, loginId: string): void {
    throwInjectedFailure(loginId, "login_id");
    if (logins.findLogin(loginId)?.state === "maintenance") throw new Refusal("maintenance");
    session.loginId = loginId;
  }

  async function verifyPassword(session: BankSession, password: string): Promise<void> {
    const login = logins.findLogin(session.loginId);
    const state = login?.state ?? "ok";
    const isRejected = state !== "maintenance" && login?.password !== password;
    logins.recordAttempt(session.loginId, isRejected);
    if (login?.delayMs) await sleep(login.delayMs, undefined, { ref: false });
    throwInjectedFailure(session.loginId, "password", password);
    if (isRejected) throw new Refusal("wrong_login");
    if (state !== "ok") throw new Refusal(state);
    session.isAuthenticated = true;
  }

  function logOut(request: Request, token?: string): void {
    const session = requireSession(request, token);
    throwInjectedFailure(session.loginId, "logout");
    sessions.endSession(session);
  }

  return {
    sessions,
    requireSession,
    requireLogin,
    requireStatement,
    acceptLoginId,
    verifyPassword,
    logOut,
    getToday: () => toLedgerDate(clock.now()),
  };
}
export type SiteServices = ReturnType<typeof createSiteServices>;
