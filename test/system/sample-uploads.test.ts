import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { beforeAll, describe, expect, it } from "vitest";
import {
  SAMPLES,
  sortByDateAndAmount,
  toRowMatchers,
} from "../../backend/src/statements/tests/samples";

const backend = await startFileBackend();

describe.each(SAMPLES)("uploading $name", ({ bytes, expected }) => {
  let user;
  let account;

  beforeAll(async () => {
    user = await signUpUser(backend);
    // Some samples are older than the free plan's history.
    await setSubscription(backend, user);
    const { items } = await user.api.listInstitutions({ query: { type: expected.type } });
    account = await createFileAccount(user, items[0].id);
    await uploadStatement(user, account, bytes);
  });

  it("stores the expected rows", async () => {
    const { items } = await user.api.listTransactions({ query: { accountId: account.id } });
    expect(sortByDateAndAmount(items)).toMatchObject(toRowMatchers(expected.rows));
  });

  it("sets the expected balance", async () => {
    expect((await account.getAccount()).balance).toBe(expected.balance);
  });

  it("adds nothing when repeated", async () => {
    expect(await uploadStatement(user, account, bytes)).toMatchObject({
      added: 0,
      updated: 0,
      unchanged: expected.rows.length,
    });
  });
});

it("counts purchases once when the confirmed statement follows the pending one", async () => {
  const user = await signUpUser(backend);
  const account = await createFileAccount(user);
  const getBytes = (name) => SAMPLES.find((sample) => sample.name === name).bytes;
  await uploadStatement(user, account, getBytes("vpass_pending/a.csv"));

  const counts = await uploadStatement(user, account, getBytes("vpass/a.csv"));

  expect(counts).toMatchObject({ added: 0, updated: 7 });
});
