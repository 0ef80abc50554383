import type { BankLogin } from "@tsuzuri/shared";
import type { FetchResult } from "../../connectors/connector";

const MASK = "********";
/** A shorter value can occur in a description by chance, where a mask would point to it. */
const MIN_MASKED_LENGTH = 8;

/** Masks the login wherever an institution prints it, since statement text is stored unencrypted. */
export function maskLogin(result: FetchResult, { loginId, password }: BankLogin): FetchResult {
  if (result.outcome !== "ok") return result;
  // The password is first because it may contain the ID.
  const secrets = [password, loginId].filter((secret) => secret.length >= MIN_MASKED_LENGTH);
  const maskText = (text: string) =>
    secrets.reduce((masked, secret) => masked.replaceAll(secret, MASK), text);

  const subAccounts = result.subAccounts.map(({ key, name, kind, statement }) => ({
    key: maskText(key),
    name: maskText(name),
    kind,
    statement: {
      ...statement,
      rows: statement.rows.map((row) => ({
        ...row,
        rawId: row.rawId && maskText(row.rawId),
        description: maskText(row.description),
      })),
    },
  }));
  return { ...result, subAccounts };
}
