import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { institutionTypeSchema } from "@tsuzuri/shared";
import { expect, test } from "vitest";

const backend = await startFileBackend();

const CREDENTIALS = { loginId: "山田+1@example.com", password: " p&ss 〜🔑 " };
const TRANSACTIONS = [
  { date: "2027-01-06", amount: 500, description: '合計, "9〜17時"', pending: true },
  { date: "2027-01-05", amount: -1200, description: "ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ 髙島町", pending: false },
];
await backend.sendControl("PUT", `/bank/logins/${encodeURIComponent(CREDENTIALS.loginId)}`, {
  password: CREDENTIALS.password,
  balance: -700,
  transactions: TRANSACTIONS,
});

test.each(institutionTypeSchema.options)(
  "one login syncs at an institution of type %s",
  async (type) => {
    const { api } = await signUpUser(backend);
    const [institution] = (await api.listInstitutions({ query: { type } })).items;
    const { id } = await api.createAccount({
      body: { institutionId: institution.id, ...CREDENTIALS },
    });
    await backend.advanceClock(0);

    expect(await api.getAccount({ params: { id } })).toMatchObject({
      syncState: "ok",
      balance: -700,
    });
    expect((await api.listTransactions({ query: {} })).items).toMatchObject(TRANSACTIONS);
  },
);
