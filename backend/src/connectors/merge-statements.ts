import { getEnclosingRange } from "../statements/period";
import type { Statement, StatementRow } from "../statements/statement";

/** Identical rows within one statement stay apart, because their occurrence numbers differ. */
function listKeyedRows({ rows }: Statement): [string, StatementRow][] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map((row) => {
    const content = `${row.date} ${row.amount} ${row.description}`;
    const occurrence = (occurrenceCounts.get(content) ?? 0) + 1;
    occurrenceCounts.set(content, occurrence);
    return [`${occurrence} ${content}`, row];
  });
}

/**
 * Merges `statements`, which are oldest first. A row that several of them list is kept once, since
 * every monthly bill repeats an instalment purchase with its original date and price.
 */
export function mergeStatements(statements: Statement[]): Statement {
  const rowsByKey = new Map(statements.flatMap(listKeyedRows));
  const bounds = statements.flatMap(({ period }) => (period ? [period.from, period.to] : []));
  return {
    rows: [...rowsByKey.values()].sort((a, b) => a.date.localeCompare(b.date)),
    hasStableIds: statements.every(({ hasStableIds }) => hasStableIds),
    period: getEnclosingRange(bounds),
    balances: statements.at(-1)?.balances ?? [],
    omissions: statements.flatMap(({ omissions }) => omissions),
  };
}
