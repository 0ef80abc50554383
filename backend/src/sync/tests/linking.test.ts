import { createFileAccount, linkAccount, TEST_INSTITUTION_ID } from "@test/accounts";
import { createBankLogin } from "@test/bank";
import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { secondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { storedLogins } from "../../accounts/tables";
import { COFFEE, GROCERIES, listAmounts, SALARY } from "./fixtures";

const backend = await startFileBackend();
const institutionId = TEST_INSTITUTION_ID;

let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const loadStoredLogins = ({ id }) =>
  backend.db.select().from(storedLogins).where(eq(storedLogins.accountId, id));

describe("linking a login", () => {
  test("stores the bank's rows and balance", async () => {
    const link = await linkAccount(backend, user, {
      balance: 500_000,
      transactions: [SALARY, GROCERIES],
    });
    expect(await link.getAccount()).toMatchObject({ syncState: "ok", balance: 500_000 });
    expect(await listAmounts(user)).toEqual([-3_480, 280_000]);
  });

  test("stores a row once when its id arrives in two syncs", async () => {
    const link = await linkAccount(backend, user, { transactions: [SALARY] });
    await link.syncAgain({ transactions: [SALARY, GROCERIES] });
    expect(await listAmounts(user)).toEqual([-3_480, 280_000]);
  });

  test("sends the password exactly as typed", async () => {
    const link = await linkAccount(backend, user, { password: " Ｐa&ss+=%　ﾜｰﾄﾞ " });
    expect(link.bank.getAttempts()).toEqual({ attempts: 1, rejected: 0 });
  });

  test("answers 409 with the existing link for a login that is already linked", async () => {
    const link = await linkAccount(backend, user);
    await expect(
      user.api.createAccount({ body: { institutionId, ...link.bank.credentials } }),
    ).rejects.toMatchObject({ status: 409, details: { accountId: link.id } });
  });

  test("creates one link when the form is submitted twice at once", async () => {
    const body = { institutionId, ...createBankLogin(backend).credentials };
    await Promise.allSettled([user.api.createAccount({ body }), user.api.createAccount({ body })]);
    expect((await user.api.listAccounts()).items).toHaveLength(1);
  });

  test("accepts the same login ID at another institution", async () => {
    const link = await linkAccount(backend, user);
    const body = { institutionId: "rakuten-card", ...link.bank.credentials };
    expect((await user.api.createAccount({ body })).linkMethod).toBe("login");
  });

  test.each([
    ["invalid_input", { loginId: "taro", password: "secret", otp: "123456" }],
    ["invalid_input", { loginId: "taro" }],
    ["invalid_input", { loginId: " ", password: "secret" }],
    ["card_number_refused", { loginId: "4111 1111 1111 1111", password: "secret" }],
    ["unknown_institution", { institutionId: "no-such-bank" }],
  ])("answers 400 %s to %o", async (code, fields) => {
    await expect(
      user.api.createAccount({ body: { institutionId, ...fields } }),
    ).rejects.toMatchObject({ status: 400, code });
  });
});

describe("re-entering a login", () => {
  test("replaces the stored secret", async () => {
    const link = await linkAccount(backend, user);
    const [before] = await loadStoredLogins(link);
    await user.api.setCredentials({ params: link.params, body: link.bank.credentials });
    const after = await loadStoredLogins(link);
    expect(after).toHaveLength(1);
    expect(after[0].envelope).not.toEqual(before.envelope);
  });

  test("keeps the rows when the bank lists them under new ids", async () => {
    const link = await linkAccount(backend, user, { transactions: [SALARY, GROCERIES] });
    const transactions = [SALARY, GROCERIES, COFFEE].map((row) => ({ ...row, id: `n-${row.id}` }));
    link.bank.update({ transactions });
    await user.api.setCredentials({ params: link.params, body: link.bank.credentials });
    await backend.advanceClock(0);
    expect(await listAmounts(user)).toEqual([-450, -3_480, 280_000]);
  });

  test("answers 409 for the login of another link", async () => {
    const first = await linkAccount(backend, user);
    const second = await createFileAccount(user);
    await expect(
      user.api.setCredentials({ params: second.params, body: first.bank.credentials }),
    ).rejects.toMatchObject({ status: 409, details: { accountId: first.id } });
  });
});

describe("removing a login", () => {
  test("keeps the history as a file account", async () => {
    const link = await linkAccount(backend, user, { balance: 900, transactions: [COFFEE] });
    const account = await user.api.removeCredentials({ params: link.params });
    expect(account).toMatchObject({ linkMethod: "file", balance: 900 });
    expect(await listAmounts(user)).toEqual([-450]);
  });

  test.each(["removeCredentials", "deleteAccount"])("%s destroys the secret", async (operation) => {
    const link = await linkAccount(backend, user);
    await user.api[operation]({ params: link.params });
    expect(await loadStoredLogins(link)).toEqual([]);
    await backend.advanceClock(secondsInDay);
    expect(link.bank.getAttempts().attempts).toBe(1);
  });

  test("deleting the link removes only its own transactions", async () => {
    const link = await linkAccount(backend, user, { transactions: [SALARY] });
    await linkAccount(backend, user, { transactions: [COFFEE] });
    await user.api.deleteAccount({ params: link.params });
    expect(await listAmounts(user)).toEqual([-450]);
  });
});

test("the history lists when a login was used, why and with what outcome", async () => {
  const link = await linkAccount(backend, user, { typedPassword: "wrong" });
  await user.api.setCredentials({ params: link.params, body: link.bank.credentials });
  await backend.advanceClock(0);
  await backend.advanceClock(secondsInDay);
  await link.syncAgain({ state: "needs_otp" });
  const { items } = await user.api.listLoginUses({ params: link.params, query: {} });
  expect(items).toMatchObject([
    { trigger: "manual", outcome: "needs_action", needsActionReason: "one_time_code" },
    { trigger: "schedule", outcome: "ok" },
    { trigger: "new_credentials", outcome: "ok" },
    { trigger: "link", outcome: "auth_failed" },
  ]);
});
