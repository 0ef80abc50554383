import type { DateRange } from "@tsuzuri/shared";
import type { Dispatcher } from "undici";
import { KnownPageError, SiteError } from "../errors";
import type { ConnectorLimits } from "../limits";
import type { SiteProfile, Step } from "../profiles/site-profile";
import { createHttpSession, type SiteReply, type SiteRequest } from "./http-session";
import { matchesPage, parsePage, type Page } from "./page";
import { buildStepRequest, describeStep, type StepContext } from "./steps";

interface SiteVisitOptions {
  profile: SiteProfile;
  limits: ConnectorLimits;
  dispatcher: Dispatcher;
  today: string;
}

function isHtmlPage({ headers }: SiteReply): boolean {
  return (
    /html/i.test(String(headers["content-type"])) &&
    !/attachment/i.test(String(headers["content-disposition"]))
  );
}

/** One visit to an institution's website: its cookies, its current page and its limits. */
export class SiteVisit {
  readonly profile: SiteProfile;
  readonly limits: ConnectorLimits;
  readonly #http;
  readonly #deadline: number;
  readonly #defaultDates: DateRange;
  #receivedBytes = 0;
  #currentPage: Page | undefined;
  /** From the latest page that offered one, since an error page usually does not. */
  #logoutRequest: SiteRequest | undefined;

  constructor({ profile, limits, dispatcher, today }: SiteVisitOptions) {
    this.profile = profile;
    this.limits = limits;
    this.#http = createHttpSession({ dispatcher, origins: profile.origins, limits });
    this.#deadline = performance.now() + limits.visitTimeoutMs;
    this.#defaultDates = { from: today, to: today };
  }

  get currentContext(): StepContext {
    if (!this.#currentPage) throw new Error("No page has been opened");
    return { page: this.#currentPage, dates: this.#defaultDates };
  }

  /** Throws what sending `request` would throw before it reached the network. */
  assertSendable(request: SiteRequest): void {
    this.#http.assertTrustedUrl(request.url);
    if (performance.now() > this.#deadline) {
      throw new SiteError("timeout", "The visit exceeds visitTimeoutMs");
    }
  }

  async openPage(request: SiteRequest): Promise<Page> {
    return this.#acceptPage(await this.#sendRequest(request));
  }

  /** A site can answer a download with a page, such as its "no rows" message. */
  async downloadFile(request: SiteRequest): Promise<{ file: Buffer } | { page: Page }> {
    const reply = await this.#sendRequest(request);
    const isFile = reply.status === 200 && !isHtmlPage(reply);
    return isFile ? { file: reply.bytes } : { page: this.#acceptPage(reply) };
  }

  requireStepRequest(step: Step, context: StepContext): SiteRequest {
    return buildStepRequest(step, context) ?? this.rejectPage(context.page, describeStep(step));
  }

  /** Only the first step is confined to `start.scope`. */
  async followSteps(steps: Step[], start = this.currentContext): Promise<StepContext> {
    let context = start;
    for (const step of steps) {
      const page = await this.openPage(this.requireStepRequest(step, context));
      context = { page, dates: start.dates };
    }
    return context;
  }

  throwIfKnownPage(page: Page): void {
    const knownPage = this.profile.knownPages.find((matcher) => matchesPage(page, matcher));
    if (knownPage) throw new KnownPageError(knownPage.meaning);
  }

  rejectPage(page: Page, missingSelector: string): never {
    this.throwIfKnownPage(page);
    throw new SiteError("unrecognized_page", `Nothing matches ${missingSelector}`);
  }

  /** Has its own timeout, so that it also runs after the visit's limits were exceeded. */
  async logOut(): Promise<void> {
    if (!this.#logoutRequest) {
      throw new SiteError(
        "unrecognized_page",
        `Nothing matches ${describeStep(this.profile.logout)}`,
      );
    }
    const { status } = await this.#http.sendRequest(
      this.#logoutRequest,
      this.limits.logoutTimeoutMs,
    );
    if (status >= 400) throw new SiteError("http_error", `The site answered HTTP ${status}`);
  }

  async #sendRequest(request: SiteRequest): Promise<SiteReply> {
    this.assertSendable(request);
    const reply = await this.#http.sendRequest(request, this.limits.requestTimeoutMs);
    this.#receivedBytes += reply.bytes.length;
    if (this.#receivedBytes > this.limits.maxVisitBytes) {
      throw new SiteError("limit_exceeded", "The replies exceed maxVisitBytes");
    }
    return reply;
  }

  #acceptPage(reply: SiteReply): Page {
    if (reply.bytes.length > this.limits.maxPageBytes) {
      throw new SiteError("limit_exceeded", "The page exceeds maxPageBytes");
    }
    const page = parsePage(reply, this.profile.encoding);
    this.#currentPage = page;
    this.#logoutRequest =
      buildStepRequest(this.profile.logout, this.currentContext) ?? this.#logoutRequest;
    if (page.status === 200) return page;
    this.throwIfKnownPage(page);
    throw new SiteError("http_error", `The site answered HTTP ${page.status}`);
  }
}
