import { findBuiltInCategory, toEpochDay, type DateRange } from "@tsuzuri/shared";
import { and, eq, isNull, sql, type SQLWrapper } from "drizzle-orm";
import { memoize } from "../../common/collections";
import { definePreparedQuery, UNNAMED_STATEMENT, type Queryable } from "../../common/database";
import { mapInSteps, runInSlices } from "../../common/resumable";
import { transactions, type TransactionRecord } from "../tables";
import { IS_IN_DATE_RANGE } from "./date-ranges";
import type { LinkedSubAccount } from "./linked-sub-accounts";
import { parseReference, parseWording, type Reference, type Wording } from "./wording";

const CANDIDATE_COLUMNS = {
  id: transactions.id,
  isCategoryLearned: transactions.isCategoryLearned,
  excluded: transactions.excluded,
  forceCounted: transactions.forceCounted,
  confirmedCounterpartId: transactions.confirmedCounterpartId,
  dismissedCounterpartIds: transactions.dismissedCounterpartIds,
  verdict: transactions.verdict,
  counterpartId: transactions.counterpartId,
  suggestedCounterpartId: transactions.suggestedCounterpartId,
};

/** A row that may pair with a row of another account. It has the bank's values. */
export interface Candidate extends Pick<TransactionRecord, keyof typeof CANDIDATE_COLUMNS> {
  /** Null for a manual or receipt entry. */
  account: LinkedSubAccount | null;
  date: string;
  day: number;
  amount: number;
  description: string;
  /** The category that the row has without a verdict. */
  categoryId: string;
  isCategoryEdited: boolean;
  getWording: () => Wording;
  getReference: (otherAccount: LinkedSubAccount | null) => Reference;
}

export function hasTransferCategory(row: Pick<Candidate, "categoryId">): boolean {
  return findBuiltInCategory(row.categoryId)?.kind === "transfer";
}

/** Whether the user has said that the row is spending or income, which no guess may overrule. */
export function isCountedByUser(
  row: Pick<Candidate, "categoryId" | "isCategoryEdited" | "forceCounted">,
): boolean {
  return row.forceCounted || (row.isCategoryEdited && !hasTransferCategory(row));
}

export function namesAccountOf(row: Candidate, other: Candidate): boolean {
  return row.getReference(other.account).namesOtherAccount;
}

export function namesAnyBrand(row: Candidate): boolean {
  return row.getWording().brands.length > 0;
}

export const CATEGORY_COLUMNS = {
  categoryId: sql<string>`coalesce(${transactions.userCategoryId}, ${transactions.autoCategoryId})`,
  isCategoryEdited: sql<boolean>`${transactions.userCategoryId} is not null`,
};

const unsignedAmount = sql`abs(${transactions.originalAmount})`;

function matchRows(unsignedAmounts: SQLWrapper) {
  return and(
    sql`${unsignedAmount} = any(${unsignedAmounts}::bigint[])`,
    eq(transactions.userId, sql.placeholder("userId")),
    IS_IN_DATE_RANGE,
    isNull(transactions.hiddenAt),
  );
}

/** Selects those of `unsignedAmounts` that occur in two accounts or in a row that has a pair. */
function selectPairableAmounts(db: Queryable) {
  const subAccountId = sql`coalesce(${transactions.subAccountId}::text, '') collate "C"`;
  const pairedId = sql`coalesce(${transactions.counterpartId}, ${transactions.suggestedCounterpartId})`;
  return db
    .select({ amount: unsignedAmount })
    .from(transactions)
    .where(matchRows(sql.placeholder("unsignedAmounts")))
    .groupBy(unsignedAmount)
    .having(sql`min(${subAccountId}) <> max(${subAccountId}) or count(${pairedId}) > 0`);
}

const getCandidatesQuery = definePreparedQuery((db) =>
  db
    .select({
      ...CANDIDATE_COLUMNS,
      ...CATEGORY_COLUMNS,
      subAccountId: transactions.subAccountId,
      date: transactions.originalDate,
      amount: transactions.originalAmount,
      description: transactions.originalDescription,
    })
    .from(transactions)
    .where(matchRows(sql`array${selectPairableAmounts(db)}`))
    .orderBy(
      transactions.originalDate,
      sql`${transactions.originalDescription} collate "C"`,
      sql`${transactions.externalId} collate "C"`,
      transactions.id,
    )
    .prepare(UNNAMED_STATEMENT),
);

/**
 * Loads the rows of those `unsignedAmounts` that can form a pair. They are ordered by content, so
 * that the order of their arrival never breaks a tie.
 */
export async function loadCandidates(
  tx: Queryable,
  { userId, linkedSubAccounts }: { userId: string; linkedSubAccounts: LinkedSubAccount[] },
  unsignedAmounts: number[],
  range: DateRange,
): Promise<Candidate[]> {
  const records = await getCandidatesQuery(tx).execute({ userId, unsignedAmounts, ...range });
  const findAccount = memoize(
    (id: string | null) => linkedSubAccounts.find((account) => account.subAccountId === id) ?? null,
  );
  const getWording = memoize(parseWording);
  // Shared by an account's rows with one description, and parsed only if a rule asks.
  const getParsers = memoize((account: LinkedSubAccount | null) =>
    memoize((description: string) => ({
      getWording: () => getWording(description),
      getReference: memoize((otherAccount: LinkedSubAccount | null) =>
        parseReference(getWording(description), account, otherAccount),
      ),
    })),
  );
  const getDay = memoize(toEpochDay);
  const candidates = mapInSteps(records, (record) => {
    const account = findAccount(record.subAccountId);
    const parsers = getParsers(account)(record.description);
    return Object.assign(record, { account, day: getDay(record.date) }, parsers);
  });
  return runInSlices(candidates);
}
