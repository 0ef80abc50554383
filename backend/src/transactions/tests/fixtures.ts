export const MUFG_BANK = "bank-0005";
export const MIZUHO_BANK = "bank-0001";
export const SMBC_BANK = "bank-0009";

export function createPostedRow(date: string, amount: number, description: string, id?: string) {
  return { id, date, amount, description };
}

export function createPendingRow(...values: Parameters<typeof createPostedRow>) {
  return { ...createPostedRow(...values), pending: true };
}

/** Formats rows, oldest first, in a layout that has ids and a pending state. */
export function formatFileWithIds(
  rows: (ReturnType<typeof createPostedRow> & { pending?: boolean })[],
): Uint8Array {
  const lines = rows.map(({ id = "", date, description, amount, pending }) =>
    [id, date, description, amount, pending ? "未確定" : "確定"].join(","),
  );
  return Buffer.from(["取引ID,日付,摘要,入出金額,状態", ...lines].join("\n"));
}
