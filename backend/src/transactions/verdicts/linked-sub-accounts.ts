import { foldText, type SubAccountKind } from "@tsuzuri/shared";
import { eq, sql } from "drizzle-orm";
import { accounts, subAccounts } from "../../accounts/tables";
import { findInstitutionBrands } from "../../categories/categorizer/payment-brands";
import { memoize } from "../../common/collections";
import { definePreparedQuery, type Queryable } from "../../common/database";
import { loadBuiltInInstitutions, type InstitutionRecord } from "../../institutions/catalog";
import { getAccountType } from "../account-type";

/** A name needs two kanji or three other letters to be told from ordinary text. */
const DISTINCTIVE_NAME = /\p{Script=Han}{2}|\p{L}{3}/u;

/** A sub-account, with the words by which other accounts' statements refer to it. */
export interface LinkedSubAccount {
  subAccountId: string;
  accountId: string;
  institutionId: string;
  kind: SubAccountKind;
  type: InstitutionRecord["type"];
  /** The ids of a card's issuers, a wallet or a carrier. */
  brands: string[];
  /** The folded names of an institution that has no brand, longest first. */
  names: string[];
}

function describeInstitution(institution: Omit<InstitutionRecord, "id">) {
  const brands = findInstitutionBrands(institution);
  const names = brands.length > 0 ? [] : [institution.name, ...institution.aliases].map(foldText);
  return {
    brands,
    names: names.filter((name) => DISTINCTIVE_NAME.test(name)).sort((a, b) => b.length - a.length),
  };
}

const describeBuiltInInstitution = memoize((institutionId: string) => {
  const institution = loadBuiltInInstitutions().find(({ id }) => id === institutionId);
  return institution ? describeInstitution(institution) : null;
});

const getSubAccountsQuery = definePreparedQuery((db) =>
  db
    .select({
      subAccountId: subAccounts.id,
      accountId: accounts.id,
      institutionId: accounts.institutionId,
      institutionType: accounts.institutionType,
      displayName: accounts.displayName,
      kind: subAccounts.kind,
    })
    .from(accounts)
    .innerJoin(subAccounts, eq(subAccounts.accountId, accounts.id))
    .where(eq(accounts.userId, sql.placeholder("userId")))
    .prepare("load_linked_sub_accounts"),
);

export async function loadLinkedSubAccounts(
  tx: Queryable,
  userId: string,
): Promise<LinkedSubAccount[]> {
  const records = await getSubAccountsQuery(tx).execute({ userId });
  return records.map(({ displayName, institutionType, ...record }) => ({
    ...record,
    type: getAccountType(institutionType, record.kind),
    ...(describeBuiltInInstitution(record.institutionId) ??
      describeInstitution({ name: displayName, type: institutionType, aliases: [] })),
  }));
}
