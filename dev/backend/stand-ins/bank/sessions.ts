import type { Request, Response } from "express";
import { randomUUID } from "node:crypto";

const COOKIE_NAME = "JSESSIONID";
const COOKIE_PATTERN = new RegExp(`${COOKIE_NAME}=([\\w-]+)`);
/** Visits that never log in leave a session behind. Beyond this count the oldest is dropped. */
const MAX_SESSION_COUNT = 10_000;

export interface BankSession {
  id: string;
  /** The hidden value that a form must send back. */
  token: string;
  loginId: string;
  isAuthenticated: boolean;
}

export function createSessionStore() {
  const sessions = new Map<string, BankSession>();

  return {
    /** The cookie is scoped to the site's own path, and is shared by all ports of the host. */
    startSession(request: Request, response: Response): BankSession {
      const session = {
        id: randomUUID(),
        token: randomUUID(),
        loginId: "",
        isAuthenticated: false,
      };
      const [oldestId] = sessions.keys();
      if (oldestId && sessions.size >= MAX_SESSION_COUNT) sessions.delete(oldestId);
      sessions.set(session.id, session);
      response.cookie(COOKIE_NAME, session.id, {
        path: request.baseUrl,
        httpOnly: true,
        secure: true,
      });
      return session;
    },

    findSession(request: Request): BankSession | undefined {
      return sessions.get(COOKIE_PATTERN.exec(request.headers.cookie ?? "")?.[1] ?? "");
    },

    endSession(session: BankSession): void {
      sessions.delete(session.id);
    },

    countOpenSessions(loginId: string): number {
      return [...sessions.values()].filter(
        (session) => session.isAuthenticated && session.loginId === loginId,
      ).length;
    },
  };
}
export type SessionStore = ReturnType<typeof createSessionStore>;
