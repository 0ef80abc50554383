import { shiftMonth, toMonth } from "@tsuzuri/shared";
import { matchesPage, readSource, type Page } from "./browser/page";
import type { SiteVisit } from "./browser/site-visit";
import { buildStepRequest, describeStep, type StepContext } from "./browser/steps";
import { SiteError } from "./errors";
import type { StatementSource } from "./profiles/site-profile";

/** The newest bill on a card's site can be for a month that is this far ahead of today. */
const FUTURE_BILL_MONTHS = 2;

/** A page without rows is an empty statement only if it says so. */
function assertNoRowsPage(visit: SiteVisit, source: StatementSource, page: Page, expected: string) {
  if (!source.noRows || !matchesPage(page, source.noRows)) visit.rejectPage(page, expected);
  visit.throwIfKnownPage(page);
}

/** Returns the page's table or its download, or null if the site says that there are no rows. */
async function fetchPageContent(
  visit: SiteVisit,
  source: StatementSource,
  context: StepContext,
): Promise<Buffer | null> {
  const { download, table = "table" } = source;
  if (!download) {
    const tableHtml = readSource(context.page, table);
    if (tableHtml !== "") return Buffer.from(tableHtml);
    assertNoRowsPage(visit, source, context.page, table);
    return null;
  }
  const request = buildStepRequest(download, context);
  if (!request) {
    assertNoRowsPage(visit, source, context.page, describeStep(download));
    return null;
  }
  const reply = await visit.downloadFile(request);
  if ("file" in reply) return reply.file;
  assertNoRowsPage(visit, source, reply.page, "noRows, on a page that came instead of a file");
  return null;
}

function findNextRequest(source: StatementSource, context: StepContext, pageCount: number) {
  if (source.nextPage) return buildStepRequest(source.nextPage, context);
  if (!source.previousMonth) return undefined;
  const nextBillMonth = shiftMonth(toMonth(context.dates.to), FUTURE_BILL_MONTHS - pageCount);
  if (nextBillMonth < toMonth(context.dates.from)) return undefined;
  return buildStepRequest(source.previousMonth, context);
}

/** Returns the content of each page that has any, in the site's order. */
export async function fetchStatementPages(
  visit: SiteVisit,
  source: StatementSource,
  start: StepContext,
): Promise<Buffer[]> {
  const contents: Buffer[] = [];
  let context = await visit.followSteps(source.steps, start);
  for (let pageCount = 1; pageCount <= visit.limits.maxStatementPages; pageCount++) {
    const content = await fetchPageContent(visit, source, context);
    if (content) contents.push(content);
    const nextRequest = findNextRequest(source, context, pageCount);
    if (!nextRequest) return contents;
    context = { page: await visit.openPage(nextRequest), dates: start.dates };
  }
  throw new SiteError("limit_exceeded", "The statement exceeds maxStatementPages");
}
