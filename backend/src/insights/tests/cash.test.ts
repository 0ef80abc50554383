import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, findRow, getSpending } from "@test/ledger";
import { signUpUser } from "@test/users";
import { beforeEach, expect, test } from "vitest";

const WITHDRAWAL = { date: "2027-01-04", amount: -20_000, description: "カ－ド　セブンギンコウ" };

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const uploadRows = async (rows) => uploadStatement(user, await createFileAccount(user), rows);

test("a withdrawal is reported apart from spending", async () => {
  await uploadRows([WITHDRAWAL]);

  expect(await getSpending(user)).toMatchObject({
    cashWithdrawn: 20_000,
    total: 0,
    categories: [],
  });
});

test("a cash deposit does not lower the amount withdrawn", async () => {
  await uploadRows([WITHDRAWAL, { ...WITHDRAWAL, amount: 50_000 }]);
  await editRow(user, await findRow(user, { amount: 50_000 }), { categoryId: "cash_withdrawal" });

  expect(await getSpending(user)).toMatchObject({ cashWithdrawn: 20_000 });
});

test("recorded cash is the spending that has no account", async () => {
  await uploadRows([{ date: "2027-01-04", amount: -500, description: "ローソン" }]);
  await addEntry(user, { amount: -1200 });
  await addEntry(user, { amount: 30_000, categoryId: "other_income" });

  expect(await getSpending(user)).toMatchObject({ cashRecorded: 1200, total: 1700 });
});
