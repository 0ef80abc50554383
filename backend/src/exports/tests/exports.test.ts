import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, findRow } from "@test/ledger";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { parse } from "csv-parse/sync";
import { beforeAll, describe, expect, test } from "vitest";

const backend = await startFileBackend();

function parseCsv(text) {
  return parse(text, { bom: true, columns: true });
}

async function exportRecords(user, query = {}) {
  return parseCsv(await user.api.exportLedger({ query: { language: "en", ...query } }));
}

function fetchLedgerExport(user) {
  return fetch(`${backend.apiUrl}/exports/ledger`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
}

describe("format", () => {
  test("the file is UTF-8 with a byte order mark, CRLF and Japanese headers", async () => {
    const user = await signUpUser(backend, { language: "ja" });
    await addEntry(user, { description: "𠮷野家" });

    const response = await fetchLedgerExport(user);

    expect(response.headers.get("Content-Type")).toBe("text/csv; charset=utf-8");
    expect(Buffer.from(await response.arrayBuffer()).toString()).toBe(
      '\uFEFF"日付","内容","金額（円）","口座","区分","カテゴリ","サブカテゴリ","メモ","計算対象","未確定","入力元"\r\n' +
        '"2027-01-05","𠮷野家",-1200,,"支出","食費",,"",1,0,"手入力"\r\n',
    );
  });

  test("commas, quotes and line breaks stay inside their cell", async () => {
    const user = await signUpUser(backend);
    const memo = 'a,"b"\nc';
    await editRow(user, await addEntry(user), { memo });

    expect(await exportRecords(user)).toMatchObject([{ Memo: memo }]);
  });

  test.each(["=1+1", "+1", "-1+1", "@SUM(A1)", "＝1+1", " \t=1+1"])(
    "the text %j cannot become a formula",
    async (memo) => {
      const user = await signUpUser(backend);
      await editRow(user, await addEntry(user), { memo });

      expect(await exportRecords(user)).toMatchObject([{ Memo: `'${memo.trim()}` }]);
    },
  );

  test("a user-defined category's name cannot become a formula", async () => {
    const user = await signUpUser(backend);
    const category = await user.api.createCategory({ body: { name: "=A1", kind: "expense" } });
    await addEntry(user, { categoryId: category.id });

    expect(await exportRecords(user)).toMatchObject([{ Category: "'=A1" }]);
  });

  test("an excluded row is marked as not counted", async () => {
    const user = await signUpUser(backend);
    await editRow(user, await addEntry(user), { excluded: true });

    expect(await exportRecords(user)).toMatchObject([{ Counted: "0" }]);
  });
});

describe("scope", () => {
  async function signUpPremiumUserWithHistory() {
    const user = await signUpUser(backend);
    await setSubscription(backend, user);
    for (const date of ["2026-12-31", "2026-01-07", "2026-01-06"]) await addEntry(user, { date });
    return user;
  }

  async function signUpLapsedUserWithHistory() {
    const user = await signUpPremiumUserWithHistory();
    await setSubscription(backend, user, { status: "expired", remainingDays: -1 });
    return user;
  }

  async function exportDates(user, query) {
    return (await exportRecords(user, query)).map((record) => record.Date);
  }

  test("premium exports the whole history, oldest first", async () => {
    expect(await exportDates(await signUpPremiumUserWithHistory())).toEqual([
      "2026-01-06",
      "2026-01-07",
      "2026-12-31",
    ]);
  });

  test("the free plan exports the last 12 months", async () => {
    expect(await exportDates(await signUpLapsedUserWithHistory())).toEqual([
      "2026-01-07",
      "2026-12-31",
    ]);
  });

  test("month limits the export", async () => {
    expect(await exportDates(await signUpPremiumUserWithHistory(), { month: "2026-12" })).toEqual([
      "2026-12-31",
    ]);
  });

  test("a month that the plan hides is refused", async () => {
    await expect(
      exportDates(await signUpUser(backend), { month: "2025-12" }),
    ).rejects.toMatchObject({
      status: 402,
      code: "history_locked",
    });
  });

  test("another user's rows are not exported", async () => {
    await signUpPremiumUserWithHistory();

    expect(await exportRecords(await signUpUser(backend))).toEqual([]);
  });
});

describe("backup", () => {
  test("the free plan is refused", async () => {
    const user = await signUpUser(backend);

    await expect(user.api.exportBackup({ query: {} })).rejects.toMatchObject({
      status: 402,
      code: "backup_locked",
    });
  });

  test("an edited row keeps the institution's values", async () => {
    const user = await signUpUser(backend, { language: "en" });
    await setSubscription(backend, user);
    const account = await createFileAccount(user);
    await uploadStatement(user, account, [
      { date: "2020-04-01", amount: -900, description: "書店" },
    ]);
    await editRow(user, await findRow(user, { amount: -900 }), { amount: -450 });

    expect(parseCsv(await user.api.exportBackup({ query: {} }))).toMatchObject([
      { Date: "2020-04-01", "Amount (JPY)": "-450", "Original amount (JPY)": "-900" },
    ]);
  });
});

describe("a ledger of 100,000 rows", { timeout: 120_000 }, () => {
  const ROW_COUNT = 100_000;
  let user;

  beforeAll(async () => {
    user = await signUpUser(backend);
    await backend.db.$client.query(
      `insert into transactions (id, user_id, source, updated_at, original_date, original_amount,
         original_description, search_text, merchant_key, auto_category_id)
       select gen_random_uuid(), $1, 'manual', $2, date '2027-01-07' - n % 300, -n, 'row', '', '', 'food'
       from generate_series(1, $3::int) n`,
      [user.id, backend.clock.now(), ROW_COUNT],
    );
  }, 120_000);

  test("every row is exported once", async () => {
    const amounts = (await exportRecords(user)).map((record) => record["Amount (JPY)"]);

    expect(amounts).toHaveLength(ROW_COUNT);
    expect(new Set(amounts).size).toBe(ROW_COUNT);
  });

  test("another request is answered during the export", async () => {
    const response = await fetchLedgerExport(user);
    const download = response.text().then(() => "export");
    const otherRequest = user.api.getMe().then(() => "other request");

    expect(await Promise.race([download, otherRequest])).toBe("other request");
    await download;
  });

  test("a cancelled download is logged as an interruption, not a failure", async () => {
    const response = await fetchLedgerExport(user);

    await response.body.cancel();

    await expect.poll(() => backend.logLines.join("")).toContain("response_interrupted");
    expect(backend.logLines.join("")).not.toContain("request_failed");
  });
});
