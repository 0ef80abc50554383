import { shiftDateByMonths, type DateRange } from "@tsuzuri/shared";
import { runInSlices } from "../common/resumable";
import { readStatement, readStatementPages } from "../statements/read-statement";
import type { DatedBalance, ReadOptions } from "../statements/statement";
import { openAccountList, type ListedSubAccount } from "./account-list";
import type { SiteVisit } from "./browser/site-visit";
import type { FetchedSubAccount, FetchRequest } from "./connector";
import { SiteError } from "./errors";
import { maskLogin } from "./mask-login";
import { mergeStatements } from "./merge-statements";
import type { StatementSource } from "./profiles/site-profile";
import { fetchStatementPages } from "./statement-pages";

function getLaterDate(date: string, otherDate: string | undefined): string {
  return otherDate !== undefined && otherDate > date ? otherDate : date;
}

function* readPages(pages: Buffer[], source: StatementSource, options: ReadOptions) {
  const isSingleStatement = pages.length > 0 && !source.previousMonth;
  if (isSingleStatement) return yield* readStatementPages(pages, options);
  return mergeStatements(pages.toReversed().map((page) => readStatement(page, options)));
}

/**
 * The reader widens a period to its rows, but a pending row or an instalment can be listed from
 * before the requested dates, whose days are not shown in full.
 */
function getCompletePeriod(period: DateRange | null, dates: DateRange, isFirstSync: boolean) {
  return {
    from: isFirstSync ? getLaterDate(dates.from, period?.from ?? dates.to) : dates.from,
    to: getLaterDate(dates.to, period?.to),
  };
}

/** Unlike a file's, the closing balance of a statement fetched from the site holds today. */
function appendCurrentBalance(
  balances: DatedBalance[],
  listedBalance: number | null,
  today: string,
) {
  const amount = listedBalance ?? balances.at(-1)?.amount;
  if (amount === undefined) return balances;
  return [...balances.filter(({ date }) => date < today), { date: today, amount }];
}

async function fetchSubAccount(
  visit: SiteVisit,
  { key, name, balance, group, page, item }: ListedSubAccount,
  { institution, login, since, today }: FetchRequest,
): Promise<FetchedSubAccount> {
  const { historyMonths } = group.statement;
  const historyStart = shiftDateByMonths(today, -(historyMonths ?? 0));
  const dates = { from: getLaterDate(historyStart, since), to: today };
  const pages = await fetchStatementPages(visit, group.statement, { page, scope: item, dates });

  const isCreditCard = group.kind === "card" && institution.type !== "debit_card";
  const accountType = isCreditCard ? "credit_card" : institution.type;
  const statement = await runInSlices(readPages(pages, group.statement, { today, accountType }));
  if (historyMonths !== undefined) {
    statement.period = getCompletePeriod(statement.period, dates, since === undefined);
  }
  statement.balances = appendCurrentBalance(statement.balances, balance, today);
  statement.rows = statement.rows.map((row) => ({
    ...row,
    rawId: row.rawId && maskLogin(row.rawId, login),
    description: maskLogin(row.description, login),
  }));
  return { key, name, kind: group.kind, statement };
}

/** Reads the sub-accounts one after another, as sites expect of a single session. */
export async function fetchSubAccounts(
  visit: SiteVisit,
  request: FetchRequest,
): Promise<FetchedSubAccount[]> {
  const fetched: FetchedSubAccount[] = [];
  let listed = await openAccountList(visit, request.login);
  const keys = listed.map(({ key }) => key);
  for (const key of keys) {
    if (visit.profile.accountList.isSingleUse && fetched.length > 0) {
      listed = await openAccountList(visit, request.login);
    }
    const subAccount = listed.find((candidate) => candidate.key === key);
    if (!subAccount) {
      throw new SiteError("unrecognized_page", "The account list changed during the visit");
    }
    fetched.push(await fetchSubAccount(visit, subAccount, request));
  }
  return fetched;
}
