import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { expect, test } from "vitest";

const backend = await startFileBackend();
const { api } = await signUpUser(backend);

test("the list starts with the partner bank", async () => {
  const { items } = await api.listInstitutions({ query: {} });
  expect(items[0]).toMatchObject({ name: "みなも銀行", isPartner: true });
});

test("following the cursor returns each institution once", async () => {
  let page = await api.listInstitutions({ query: { type: "securities" } });
  const ids = page.items.map(({ id }) => id);
  while (page.nextCursor) {
    page = await api.listInstitutions({ query: { type: "securities", cursor: page.nextCursor } });
    ids.push(...page.items.map(({ id }) => id));
  }
  expect(ids).toHaveLength(page.total);
  expect(new Set(ids).size).toBe(page.total);
});

test("a query and a type filter combine", async () => {
  const { items } = await api.listInstitutions({ query: { q: "ﾐｽﾞﾎ", type: "securities" } });
  expect(items.map(({ name }) => name)).toEqual(["みずほ証券"]);
});

test("empty parameters filter nothing", async () => {
  expect(await api.listInstitutions({ query: { q: "", type: "", cursor: "" } })).toEqual(
    await api.listInstitutions({ query: {} }),
  );
});

test("a malformed cursor is invalid input", async () => {
  await expect(api.listInstitutions({ query: { cursor: "-1" } })).rejects.toMatchObject({
    status: 400,
  });
});

test("an institution is found by id", async () => {
  expect(await api.getInstitution({ params: { id: "bank-0001" } })).toMatchObject({
    name: "みずほ銀行",
  });
});

test("an unknown id is 404", async () => {
  await expect(api.getInstitution({ params: { id: "bank-0000" } })).rejects.toMatchObject({
    status: 404,
  });
});
