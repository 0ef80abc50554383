import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { createBankLogin } from "@test/bank";
import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";
import { COFFEE, GROCERIES, listAmounts, SALARY } from "./fixtures";

const DECEMBER_FILE = [{ ...SALARY, balance: 300_000 }];
const JANUARY_FILE = [{ ...GROCERIES, balance: 296_520 }];
const LATER_SAME_DAY_FILE = [
  ...JANUARY_FILE,
  { ...COFFEE, date: GROCERIES.date, balance: 296_070 },
];
const SAVINGS = { name: "貯蓄預金", kind: "deposit", balance: 296_520, transactions: [GROCERIES] };

const backend = await startFileBackend();

let user;
let account;
beforeEach(async () => {
  user = await signUpUser(backend);
  account = await createFileAccount(user);
});

const uploadFile = (content) => uploadStatement(user, account, content);
const getBalance = async () => (await account.getAccount()).balance;
const undoUpload = ({ id }) => user.api.undoUpload({ params: { id: account.id, uploadId: id } });
const listUploads = () => user.api.listUploads({ params: account.params, query: {} });

async function addLogin(bankContent) {
  const body = createBankLogin(backend, bankContent).credentials;
  await user.api.setCredentials({ params: account.params, body });
  await backend.advanceClock(0);
}

describe("an upload", () => {
  test("reports its dates, counts and closing balance", async () => {
    await uploadFile(DECEMBER_FILE);
    expect(await uploadFile([...DECEMBER_FILE, ...JANUARY_FILE])).toMatchObject({
      fromDate: "2026-12-25",
      toDate: "2027-01-05",
      added: 1,
      updated: 0,
      unchanged: 1,
      balance: 296_520,
      needsBalance: false,
    });
  });

  test("asks for the balance when the file has none", async () => {
    expect((await uploadFile([GROCERIES])).needsBalance).toBe(true);
    expect(await getBalance()).toBeNull();
  });

  test("stores its rows once when it is sent twice at once", async () => {
    await Promise.all([uploadFile(JANUARY_FILE), uploadFile(JANUARY_FILE)]);
    expect(await listAmounts(user)).toEqual([-3_480]);
  });

  test("names the faulty line and changes nothing when it cannot be read", async () => {
    await expect(uploadFile([SALARY, { ...COFFEE, date: "2027-02-31" }])).rejects.toMatchObject({
      status: 422,
      details: { lineNumber: 3 },
    });
    expect(await listAmounts(user)).toEqual([]);
    expect((await listUploads()).items).toEqual([]);
  });

  test("goes to the sub-account that already has its rows", async () => {
    const link = await linkAccount(backend, user, { subAccounts: [SAVINGS] });
    const result = await uploadStatement(user, link, [SALARY, GROCERIES]);
    const [, savings] = (await link.getAccount()).subAccounts;
    expect(result).toMatchObject({ subAccountId: savings.id, added: 1 });
  });

  test("answers 404 for a sub-account of another account", async () => {
    const { subAccountId } = await uploadFile(JANUARY_FILE);
    const { params } = await createFileAccount(user);
    const body = Buffer.from("日付,摘要,入出金額\n2027/01/05,イオン,-100");
    await expect(
      user.api.uploadStatement({ params, query: { subAccountId }, body }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe("the current balance", () => {
  test("is not overwritten by an older file", async () => {
    await uploadFile(JANUARY_FILE);
    await uploadFile(DECEMBER_FILE);
    expect(await getBalance()).toBe(296_520);
  });

  test("is not overwritten by an older file whose balance has no date", async () => {
    await uploadFile(JANUARY_FILE);
    await uploadFile(Buffer.from("現在残高,300000\n日付,摘要,入出金額\n2026/12/25,給与,280000"));
    expect(await getBalance()).toBe(296_520);
  });

  test("is not overwritten by a file saved earlier on the same day", async () => {
    await uploadFile(LATER_SAME_DAY_FILE);
    await uploadFile([...DECEMBER_FILE, ...JANUARY_FILE]);
    expect(await getBalance()).toBe(296_070);
  });

  test("follows a file saved later on the same day", async () => {
    await uploadFile(JANUARY_FILE);
    await uploadFile(LATER_SAME_DAY_FILE);
    expect(await getBalance()).toBe(296_070);
  });

  test.each([
    ["earlier", LATER_SAME_DAY_FILE],
    ["later", LATER_SAME_DAY_FILE.toReversed()],
  ])("ends a day that is split over two files, the %s one first", async (_name, rows) => {
    for (const row of rows) await uploadFile([row]);
    expect(await getBalance()).toBe(296_070);
  });

  test("stays as typed when an older file arrives", async () => {
    await user.api.setBalance({ params: account.params, body: { balance: 123_456 } });
    await uploadFile(JANUARY_FILE);
    expect(await getBalance()).toBe(123_456);
  });
});

describe("undoing an upload", () => {
  test("restores the earlier rows, balance and list of uploads", async () => {
    const first = await uploadFile(JANUARY_FILE);
    await undoUpload(await uploadFile(LATER_SAME_DAY_FILE));
    expect(await listAmounts(user)).toEqual([-3_480]);
    expect(await getBalance()).toBe(296_520);
    expect((await listUploads()).items).toMatchObject([{ id: first.id, added: 1 }]);
  });

  test("keeps a row that a sync has listed since", async () => {
    const upload = await uploadFile([SALARY, GROCERIES]);
    await addLogin({ transactions: [GROCERIES] });
    await undoUpload(upload);
    expect(await listAmounts(user)).toEqual([-3_480]);
  });

  test("answers 404 the second time", async () => {
    const upload = await uploadFile(JANUARY_FILE);
    await undoUpload(upload);
    await expect(undoUpload(upload)).rejects.toMatchObject({ status: 404 });
  });
});

describe("a file account that gains a login", () => {
  test("keeps its rows and balance without doubling them", async () => {
    await uploadFile([...DECEMBER_FILE, ...JANUARY_FILE]);
    await addLogin({ balance: 296_070, transactions: [GROCERIES, COFFEE] });
    expect(await listAmounts(user)).toEqual([-450, -3_480, 280_000]);
    expect(await getBalance()).toBe(296_070);
  });

  test("continues in the sub-account that lists its rows", async () => {
    await uploadFile(JANUARY_FILE);
    await addLogin({ balance: 1_000, transactions: [COFFEE], subAccounts: [SAVINGS] });
    expect(await listAmounts(user)).toEqual([-450, -3_480]);
    expect(await getBalance()).toBe(297_520);
  });
});
