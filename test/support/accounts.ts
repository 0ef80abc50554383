import { MIN_SYNC_INTERVAL_SECONDS } from "@tsuzuri/shared";
import type { TestBackend } from "./backend";
import { createBankLogin, type BankLoginOptions } from "./bank";
import type { TestUser } from "./users";

/** MUFG Bank. */
export const TEST_INSTITUTION_ID = "bank-0005";

type LinkBackend = Pick<TestBackend, "standIns" | "advanceClock">;
type LinkOptions = BankLoginOptions & {
  institutionId?: string;
  /** What the user types, if it is not the bank's password. */
  typedPassword?: string;
};

/** Creates a login at the stand-in bank and links it, without waiting for the first sync. */
export async function startLinking(
  backend: LinkBackend,
  user: TestUser,
  options: LinkOptions = {},
) {
  const { institutionId = TEST_INSTITUTION_ID, typedPassword, ...content } = options;
  const bank = createBankLogin(backend, content);
  const { loginId, password } = bank.credentials;
  const { id } = await user.api.createAccount({
    body: { institutionId, loginId, password: typedPassword ?? password },
  });
  const params = { id };
  return {
    id,
    params,
    bank,
    getAccount: () => user.api.getAccount({ params }),
    /** Moves the clock five minutes, applies `changes` at the bank, syncs and waits for the end. */
    async syncAgain(changes: BankLoginOptions = {}) {
      await backend.advanceClock(MIN_SYNC_INTERVAL_SECONDS);
      bank.update(changes);
      await user.api.syncAccount({ params });
      await backend.advanceClock(0);
    },
  };
}

/** Links a login that shows `options` at the stand-in bank, and waits for its first sync. */
export async function linkAccount(backend: LinkBackend, user: TestUser, options: LinkOptions = {}) {
  const link = await startLinking(backend, user, options);
  await backend.advanceClock(0);
  return link;
}

interface FileRow {
  date: string;
  /** Outflows are negative. */
  amount: number;
  description: string;
  /** The running balance after this row. */
  balance?: number;
}

function formatStatementFile(rows: FileRow[]): Uint8Array {
  const lines = rows.map(({ date, description, amount, balance = "" }) =>
    [date, `"${description}"`, amount, balance].join(","),
  );
  return Buffer.from(["日付,摘要,入出金額,残高", ...lines].join("\n"));
}

export async function createFileAccount(user: TestUser, institutionId = TEST_INSTITUTION_ID) {
  const { id } = await user.api.createAccount({ body: { institutionId } });
  const params = { id };
  return { id, params, getAccount: () => user.api.getAccount({ params }) };
}

/** Uploads a file's bytes, or rows (oldest first) as a CSV file. */
export function uploadStatement(
  user: TestUser,
  account: { id: string },
  content: Uint8Array | FileRow[],
) {
  return user.api.uploadStatement({
    params: { id: account.id },
    query: {},
    body: content instanceof Uint8Array ? content : formatStatementFile(content),
  });
}
