import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";
import { createPendingRow, createPostedRow, formatFileWithIds } from "./fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

let account;
beforeEach(async () => {
  account = await createFileAccount(user);
});

const [MONDAY, TUESDAY, WEDNESDAY] = ["04", "05", "06"].map((day) =>
  createPostedRow(`2027-01-${day}`, -150, "自販機"),
);
const HOLD = createPendingRow("2027-01-04", -4980, "VISA国内利用 VS ユニクロ");
const SETTLED = createPostedRow("2027-01-05", -5012, "ユニクロ");

const uploadRows = (rows) => uploadStatement(user, account, formatFileWithIds(rows));
const undoUpload = ({ id }) => user.api.undoUpload({ params: { id: account.id, uploadId: id } });
const listDates = async () => (await listRows(user)).map((row) => row.date);

describe("uploading", () => {
  test("each row is reported as added, updated or unchanged", async () => {
    await uploadRows([MONDAY, HOLD]);

    expect(await uploadRows([MONDAY, SETTLED, TUESDAY, WEDNESDAY])).toMatchObject({
      added: 2,
      updated: 1,
      unchanged: 1,
    });
  });

  test("text in another width or spacing is the same row", async () => {
    await uploadRows([{ ...MONDAY, description: "ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ ABC" }]);

    expect(await uploadRows([{ ...MONDAY, description: "セブンイレブンＡＢＣ" }])).toMatchObject({
      unchanged: 1,
    });
  });

  test.each([
    ["pending first", [HOLD], [SETTLED]],
    ["posted first", [SETTLED], [HOLD]],
  ])("a pending file and a posted file give one row, %s", async (_name, first, second) => {
    await uploadRows(first);
    await uploadRows(second);

    expect(await listRows(user)).toMatchObject([{ amount: -5012, pending: false }]);
  });

  test("an older file neither settles nor hides a later pending row", async () => {
    await uploadRows([{ ...TUESDAY, pending: true }]);

    await uploadRows([MONDAY]);

    expect(await listDates()).toEqual([TUESDAY.date, MONDAY.date]);
  });

  test("a file that starts in the middle of a day takes no id from that day's rows", async () => {
    const lunch = createPostedRow(MONDAY.date, -900, "すき家", "2");
    await uploadRows([{ ...MONDAY, id: "1" }, lunch]);

    expect(await uploadRows([{ ...MONDAY, id: "3" }])).toMatchObject({ added: 1 });
  });

  test.each(["ドトール", "ローソン 新宿店"])(
    "a row of the same day and amount at %s is not a revision",
    async (description) => {
      await uploadRows([{ ...MONDAY, description: "ローソン 渋谷店" }]);

      expect(await uploadRows([{ ...MONDAY, description }])).toMatchObject({ added: 1 });
    },
  );

  test("text that is special in an array literal is stored as it is", async () => {
    const descriptions = ["NULL", "{a}", "a\\b", "a'b"];

    await uploadRows(descriptions.map((description) => ({ ...MONDAY, description })));

    expect((await listRows(user)).map((row) => row.description).sort()).toEqual(
      descriptions.sort(),
    );
  });
});

describe("undoing an upload", () => {
  test("removes the rows that it added", async () => {
    await uploadRows([MONDAY, TUESDAY]);
    const upload = await uploadRows([TUESDAY, WEDNESDAY]);

    await undoUpload(upload);

    expect(await listDates()).toEqual([TUESDAY.date, MONDAY.date]);
  });

  test("keeps the rows that a later upload lists until that is undone too", async () => {
    const firstUpload = await uploadRows([MONDAY, TUESDAY]);
    const secondUpload = await uploadRows([TUESDAY, WEDNESDAY]);

    await undoUpload(firstUpload);
    expect(await listDates()).toEqual([WEDNESDAY.date, TUESDAY.date]);

    await undoUpload(secondUpload);
    expect(await listDates()).toEqual([]);
  });

  test("keeps the rows that a sync has listed since", async () => {
    account = await linkAccount(backend, user);
    const upload = await uploadRows([MONDAY, TUESDAY]);
    await account.syncAgain({ transactions: [{ ...TUESDAY, id: "synced" }] });

    await undoUpload(upload);

    expect(await listDates()).toEqual([TUESDAY.date]);
  });

  test("restores a pending row that it settled", async () => {
    await uploadRows([HOLD]);
    const upload = await uploadRows([SETTLED]);

    await undoUpload(upload);

    expect(await listRows(user)).toMatchObject([{ amount: -4980, pending: true }]);
  });

  test("restores nothing of an upload that is already undone", async () => {
    const pendingUpload = await uploadRows([HOLD]);
    const postedUpload = await uploadRows([SETTLED]);

    await undoUpload(pendingUpload);
    await undoUpload(postedUpload);

    expect(await listRows(user)).toEqual([]);
  });
});
