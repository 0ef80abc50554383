import { startFileBackend } from "@test/file-backend";
import { createApiClient } from "@test/users";
import { expect, test } from "vitest";
import { createDemoControls } from "../controls";
import { generateMovements } from "../movements";
import { seedDemoData } from "../seed";

const backend = await startFileBackend();
backend.controls.use(createDemoControls(backend));
await seedDemoData(backend);
const { token } = await backend.sendControl("POST", "/demo/households/sato/sessions");
const api = createApiClient(backend, token);

test("every demo account has synced through the connector", async () => {
  const { items } = await api.listAccounts();
  expect(items.map((account) => account.syncState)).toEqual(Array(6).fill("ok"));
});

test("the Sato household is premium, with alerts on", async () => {
  expect(await api.getMe()).toMatchObject({ plan: "premium" });
  expect(await api.getAlertSettings()).toMatchObject({
    newTxPush: true,
    largeMoveThreshold: 100_000,
  });
});

test("the demo household has budgets, a group and cash entries", async () => {
  expect((await api.listBudgets({ query: {} })).items).not.toEqual([]);
  expect((await api.listGroups()).items).toHaveLength(1);
  expect((await api.getSpending({ query: {} })).cashRecorded).toBeGreaterThan(0);
});

test("the demo household matches every sample offer", async () => {
  expect((await api.listOffers()).items).toHaveLength(4);
});

test.each(["card_payment", "top_up", "uncategorised"])(
  "no demo spending counts as %s",
  async (categoryId) => {
    const { items } = await api.listTransactions({ query: { categoryId } });
    expect(items.map((row) => row.description)).toEqual([]);
  },
);

test("a history generated in two parts equals the same history generated at once", () => {
  const history = { seed: "test", startDate: "2026-09-01" };
  expect([
    ...generateMovements(history, { from: "2026-09-01", to: "2026-10-20" }),
    ...generateMovements(history, { from: "2026-10-21", to: "2026-12-01" }),
  ]).toEqual(generateMovements(history, { from: "2026-09-01", to: "2026-12-01" }));
});
