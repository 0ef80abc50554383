import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import fc from "fast-check";
import { expect, test } from "vitest";
import { formatFileWithIds, MIZUHO_BANK, MUFG_BANK } from "./fixtures";
import {
  historyArbitrary,
  listStatementRows,
  rangesArbitrary,
  shuffle,
  sortByDay,
  toDate,
  toSortedLines,
} from "./generated-history";

const backend = await startFileBackend();

const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 25 };
const PROPERTY_TIMEOUT_MS = 180_000;

test(
  "overlapping statements in any order leave the ledger equal to the true history",
  () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, rangesArbitrary, async (history, ranges) => {
        const user = await signUpUser(backend);
        const account = await createFileAccount(user);

        for (const [index, range] of ranges.entries()) {
          const file = formatFileWithIds(listStatementRows(history, range, index));
          await uploadStatement(user, account, file);
        }

        expect(toSortedLines(await listRows(user))).toEqual(toSortedLines(history));
      }),
      PROPERTY_OPTIONS,
    ),
  PROPERTY_TIMEOUT_MS,
);

/** For each institution, the signs and descriptions of rows that may pair with another's. */
const MOVEMENTS = {
  [MUFG_BANK]: [
    [-1, "振込 ヤマダ タロウ"],
    [-1, "振込 ミズホギンコウ"],
    [-1, "ﾗｸﾃﾝｶ-ﾄﾞｻ-ﾋﾞｽ"],
    [-1, "RS ﾍﾟｲﾍﾟｲ"],
  ],
  [MIZUHO_BANK]: [
    [1, "振込 ヤマダ タロウ"],
    [1, "振込 スズキ イチロウ"],
    [-1, "ﾗｸﾃﾝｶ-ﾄﾞｻ-ﾋﾞｽ"],
  ],
  "rakuten-card": [
    [-1, "ユニクロ"],
    [-1, "ペイペイ＊ダイソー"],
    [1, "前回分口座振替金額"],
  ],
  paypay: [
    [1, "チャージ"],
    [-1, "ダイソー"],
  ],
};

function createFileArbitrary(institutionId, firstDay) {
  const rowArbitrary = fc.record({
    day: fc.integer({ min: firstDay, max: firstDay + 9 }),
    yen: fc.constantFrom(1000, 3000),
    movement: fc.constantFrom(...MOVEMENTS[institutionId]),
  });
  return fc.array(rowArbitrary, { minLength: 2, maxLength: 8 }).map((rows) => ({
    institutionId,
    rows: sortByDay(rows).map(({ day, yen, movement: [sign, description] }) => ({
      date: toDate(day),
      amount: sign * yen,
      description,
    })),
  }));
}

const filesArbitrary = fc.tuple(
  ...Object.keys(MOVEMENTS).flatMap((id) => [0, 25].map((day) => createFileArbitrary(id, day))),
);

/** Uploads `files` in order for a new user, deletes one account, and lists the outcome. */
async function buildLedger(files, deletedInstitutionId) {
  const user = await signUpUser(backend);
  const accounts = {};
  for (const { institutionId, rows } of files) {
    accounts[institutionId] ??= await createFileAccount(user, institutionId);
    await uploadStatement(user, accounts[institutionId], formatFileWithIds(rows));
  }
  const deletedAccount = accounts[deletedInstitutionId];
  if (deletedAccount) await user.api.deleteAccount({ params: deletedAccount.params });

  const lines = (await listRows(user)).map((row) =>
    [row.accountName, row.date, row.amount, row.description, row.notCounted?.reason].join(" "),
  );
  return { lines: lines.sort(), suggestionCount: (await user.api.listSuggestedPairs()).total };
}

test(
  "what is counted does not depend on the order of linking, uploading and deleting",
  () =>
    fc.assert(
      fc.asyncProperty(
        filesArbitrary.chain((files) => fc.tuple(fc.constant(files), shuffle(files))),
        fc.constantFrom(null, ...Object.keys(MOVEMENTS)),
        async ([files, shuffledFiles], deletedId) => {
          const keptFiles = files.filter((file) => file.institutionId !== deletedId);

          const actual = await buildLedger(shuffledFiles, deletedId);

          expect(actual).toEqual(await buildLedger(keptFiles, null));
        },
      ),
      PROPERTY_OPTIONS,
    ),
  PROPERTY_TIMEOUT_MS,
);
