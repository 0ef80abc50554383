import { createFileAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createGroup } from "@test/groups";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const listGroups = async () => (await user.api.listGroups()).items;
const updateGroup = ({ id }, body) => user.api.updateGroup({ params: { id }, body });
const deleteGroup = ({ id }) => user.api.deleteGroup({ params: { id } });
const chooseGroup = ({ id }) => user.api.chooseActiveGroups({ body: { groupIds: [id] } });

test("a group holds each of its accounts once", async () => {
  const { id } = await createFileAccount(user);
  await createGroup(user, { name: " 家計 ", accountIds: [id, id.toUpperCase()] });
  expect(await listGroups()).toMatchObject([
    { name: "家計", accountIds: [id], includesCash: false, readOnly: false },
  ]);
});

test("renaming keeps the members", async () => {
  const members = { accountIds: [(await createFileAccount(user)).id], includesCash: true };
  await updateGroup(await createGroup(user, members), { name: "Personal" });
  expect(await listGroups()).toMatchObject([{ name: "Personal", ...members }]);
});

test("an update replaces the accounts", async () => {
  const [first, second] = [await createFileAccount(user), await createFileAccount(user)];
  await updateGroup(await createGroup(user, { accountIds: [first.id] }), {
    accountIds: [second.id],
  });
  expect(await listGroups()).toMatchObject([{ accountIds: [second.id] }]);
});

test("a deleted account leaves its groups", async () => {
  const { id, params } = await createFileAccount(user);
  await createGroup(user, { accountIds: [id] });
  await user.api.deleteAccount({ params });
  expect(await listGroups()).toMatchObject([{ accountIds: [] }]);
});

test("deleting a group keeps its accounts", async () => {
  const { id } = await createFileAccount(user);
  await deleteGroup(await createGroup(user, { accountIds: [id] }));
  expect(await listGroups()).toEqual([]);
  expect((await user.api.listAccounts()).items).toMatchObject([{ id }]);
});

test.each(["", "　", "a\0", "あ".repeat(41)])("the name %j is refused", async (name) => {
  await expect(createGroup(user, { name })).rejects.toMatchObject({ status: 400 });
});

test("another user's account cannot be a member", async () => {
  const { id } = await createFileAccount(await signUpUser(backend));
  await expect(createGroup(user, { accountIds: [id] })).rejects.toMatchObject({ status: 404 });
  expect(await listGroups()).toEqual([]);
});

test.each([
  ["updating", (group) => updateGroup(group, { name: "Mine" })],
  ["deleting", deleteGroup],
  ["choosing", chooseGroup],
  ["listing the rows of", ({ id }) => user.api.listTransactions({ query: { groupId: id } })],
  ["totalling", ({ id }) => user.api.getSpending({ query: { groupId: id } })],
])("%s another user's group is 404", async (_name, sendRequest) => {
  const group = await createGroup(await signUpUser(backend));
  await expect(sendRequest(group)).rejects.toMatchObject({ status: 404 });
});

test("a free user's second group is refused", async () => {
  await createGroup(user);
  await expect(createGroup(user)).rejects.toMatchObject({
    status: 402,
    code: "group_limit_reached",
  });
});

test("concurrent requests cannot exceed the free limit", async () => {
  await Promise.allSettled(Array.from({ length: 6 }, () => createGroup(user)));
  expect(await listGroups()).toHaveLength(1);
});

describe("after a downgrade with three groups", () => {
  let groups;
  beforeEach(async () => {
    await setSubscription(backend, user);
    groups = [await createGroup(user), await createGroup(user), await createGroup(user)];
    await setSubscription(backend, user, { status: "expired" });
  });

  const listReadOnlyFlags = async () => (await listGroups()).map((group) => group.readOnly);

  test("only the oldest is editable", async () => {
    expect(await listReadOnlyFlags()).toEqual([false, true, true]);
  });

  test("editing a read-only group is refused", async () => {
    await expect(updateGroup(groups[1], { name: "Work" })).rejects.toMatchObject({
      status: 402,
      code: "group_read_only",
    });
  });

  test("the user can choose the editable one", async () => {
    await chooseGroup(groups[2]);
    expect(await listReadOnlyFlags()).toEqual([true, true, false]);
  });

  test("a read-only group can be deleted", async () => {
    await deleteGroup(groups[2]);
    expect(await listGroups()).toHaveLength(2);
  });

  test("deleting the editable one frees the next oldest", async () => {
    await deleteGroup(groups[0]);
    expect(await listReadOnlyFlags()).toEqual([false, true]);
  });

  test("subscribing again makes all editable", async () => {
    await setSubscription(backend, user);
    expect(await listReadOnlyFlags()).toEqual([false, false, false]);
  });
});
