import type { BankLogin } from "@tsuzuri/shared";
import type { ErrorRequestHandler, Response } from "express";
import { escapeHtml, sendHtml } from "./html";
import type { LoginBehavior } from "./logins";

export type RefusalReason =
  Exclude<NonNullable<LoginBehavior["state"]>, "ok"> | "wrong_login" | "invalid_session";

/** Ends a request with the site's own page for `reason`. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

/** Ends a request in a way that no site profile describes. */
export class InjectedFailure extends Error {
  constructor(
    readonly mode: NonNullable<LoginBehavior["failure"]>,
    readonly login: BankLogin,
  ) {
    super(mode);
  }
}

function sendFailure(response: Response, { mode, login }: InjectedFailure): void {
  switch (mode) {
    case "http_500":
      response.status(500).type("text").end("Internal Server Error");
      break;
    case "hang":
      break;
    case "disconnect":
      response.destroy();
      break;
    case "unrecognized_page":
      sendHtml(response, "UTF-8", "ご案内", "<h1>ホームページをリニューアルしました</h1>");
      break;
    case "echo_credentials": {
      const text = escapeHtml(`${login.loginId} / ${login.password}`);
      sendHtml(response, "UTF-8", text, `<h1>処理できませんでした</h1><p>入力内容: ${text}</p>`);
    }
  }
}

export function createRefusalHandler(
  sendRefusalPage: (response: Response, reason: RefusalReason) => void,
): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (error instanceof Refusal) sendRefusalPage(response, error.reason);
    else if (error instanceof InjectedFailure) sendFailure(response, error);
    else next(error);
  };
}
