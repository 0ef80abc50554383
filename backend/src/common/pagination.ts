/** `rows` come from a query limited to `pageSize + 1`: the extra row shows that a page follows. */
export function toPage<Row>(rows: Row[], pageSize: number, getCursor: (lastRow: Row) => string) {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { items: rows.slice(0, pageSize), nextCursor: lastRow ? getCursor(lastRow) : null };
}
