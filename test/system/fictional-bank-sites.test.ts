import { linkAccount, startLinking } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { describe, expect, test } from "vitest";

const backend = await startFileBackend();

const OLD_ROW = { date: "2026-06-10", amount: -3000, description: "ユニクロ" };
const TOLL = { date: "2026-12-03", amount: -1320, description: "ＥＴＣ" };
const NEW_ROW = { date: "2027-01-07", amount: -648, description: "ﾛｰｿﾝ" };

describe.each([
  ["komorebi-bank", "1011234567"],
  ["seseragi-shinkin", "1234567890123"],
  ["hoshizora-card", "member@example.com"],
])("%s", (institutionId, loginId) => {
  test("adds only the new row at a second sync", async () => {
    const user = await signUpUser(backend);
    const transactions = [OLD_ROW, TOLL, TOLL];
    const link = await linkAccount(backend, user, { institutionId, loginId, transactions });
    await link.syncAgain({ transactions: [...transactions, NEW_ROW] });

    const { items } = await user.api.listTransactions({ query: {} });
    expect(items).toMatchObject([NEW_ROW, TOLL, TOLL, OLD_ROW]);
  });

  test("refuses an ID in another format", async () => {
    const linking = startLinking(backend, await signUpUser(backend), {
      institutionId,
      loginId: "12345",
    });
    await expect(linking).rejects.toMatchObject({ status: 400, code: "invalid_login_id" });
  });
});
