import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { beforeEach, expect, test } from "vitest";

const backend = await startFileBackend();

let user;
let account;
beforeEach(async () => {
  user = await signUpUser(backend);
  account = await createFileAccount(user);
});

const renameAccount = (displayName) =>
  user.api.renameAccount({ params: account.params, body: { displayName } });

test("renaming an account keeps its institution's name", async () => {
  const { institutionName } = await account.getAccount();
  expect(await renameAccount(" 生活費 ")).toMatchObject({ displayName: "生活費", institutionName });
});

test("a blank name is refused", async () => {
  await expect(renameAccount("　")).rejects.toMatchObject({ status: 400 });
});

test("the list of uploads continues on a second page", async () => {
  const rows = [{ date: "2027-01-05", amount: -500, description: "ローソン" }];
  const oldest = await uploadStatement(user, account, rows);
  for (let index = 0; index < 50; index++) await uploadStatement(user, account, rows);
  const { params } = account;
  const { nextCursor } = await user.api.listUploads({ params, query: {} });
  expect(await user.api.listUploads({ params, query: { cursor: nextCursor } })).toMatchObject({
    items: [{ id: oldest.id }],
    nextCursor: null,
  });
});
