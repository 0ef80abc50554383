import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";

const LINES = [{ name: "新潟米 2kg", amount: 1880 }];

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

function addReceipt(values = {}, owner = user) {
  const entry = {
    id: randomUUID(),
    date: "2027-01-05",
    amount: -3480,
    categoryId: "food",
    description: "こもれびマート",
  };
  return owner.api.createReceipt({
    body: { ...entry, receipt: { lines: LINES, ocrConfidence: 0.75 }, ...values },
  });
}

const getReceipt = (id, caller = user) => caller.api.getReceipt({ params: { id } });

async function suggestCategory(storeName, lines = []) {
  return (await user.api.suggestReceiptCategory({ body: { storeName, lines } })).categoryId;
}

test("a receipt is stored with a receipt-sourced transaction", async () => {
  const transaction = await addReceipt();

  expect(transaction).toMatchObject({ source: "receipt", amount: -3480, accountId: null });
  expect(await getReceipt(transaction.receiptId)).toMatchObject({
    storeName: "こもれびマート",
    total: 3480,
    date: "2027-01-05",
    lines: LINES,
    ocrConfidence: 0.75,
  });
});

test("the same id twice at once is stored once", async () => {
  const id = randomUUID();
  await Promise.all([addReceipt({ id }), addReceipt({ id })]);

  expect(await listRows(user)).toHaveLength(1);
});

test("editing the transaction leaves the receipt as it was confirmed", async () => {
  const transaction = await addReceipt();
  await editRow(user, transaction, { amount: -1740 });

  expect(await getReceipt(transaction.receiptId)).toMatchObject({ total: 3480 });
});

test("deleting the transaction deletes the receipt", async () => {
  const { id, receiptId } = await addReceipt();
  await user.api.deleteTransaction({ params: { id } });

  await expect(getReceipt(receiptId)).rejects.toMatchObject({ status: 404 });
});

test("another user's receipt is not found", async () => {
  const { receiptId } = await addReceipt();

  await expect(getReceipt(receiptId, await signUpUser(backend))).rejects.toMatchObject({
    status: 404,
  });
});

test("another user's id cannot be reused", async () => {
  const { id } = await addReceipt();

  await expect(addReceipt({ id }, await signUpUser(backend))).rejects.toMatchObject({
    status: 404,
  });
});

test("a manual entry has no receipt", async () => {
  const { id } = await addEntry(user);

  await expect(getReceipt(id)).rejects.toMatchObject({ status: 404 });
});

test("the free plan hides a receipt together with its transaction", async () => {
  const { receiptId } = await addReceipt({ date: "2025-01-05" });

  await expect(getReceipt(receiptId)).rejects.toMatchObject({ status: 402 });
});

test.each([
  ["a total of 0", { amount: 0 }],
  ["a date two days ahead", { date: "2027-01-09" }],
  ["a confidence above 1", { receipt: { lines: [], ocrConfidence: 2 } }],
  ["201 lines", { receipt: { lines: Array(201).fill(LINES[0]), ocrConfidence: 1 } }],
  ["NUL in a line", { receipt: { lines: [{ name: "a\0", amount: 1 }], ocrConfidence: 1 } }],
])("a receipt with %s is refused", async (_name, values) => {
  await expect(addReceipt(values)).rejects.toMatchObject({ status: 400 });
});

test("the store's name suggests a category", async () => {
  expect(await suggestCategory("つばめ野タクシー")).toBe("transport");
});

test("the user's latest entry at the store outranks its name", async () => {
  await addReceipt({ description: "つばめ野タクシー", categoryId: "social" });

  expect(await suggestCategory("つばめ野タクシー")).toBe("social");
});

test("the largest lines suggest a category for an unknown store", async () => {
  const lines = [
    { name: "コーヒー", amount: 150 },
    { name: "ガソリン", amount: 5460 },
  ];

  expect(await suggestCategory("ほげ", lines)).toBe("car");
});

test("an unknown store without lines has no suggestion", async () => {
  expect(await suggestCategory("ほげ")).toBeNull();
});
