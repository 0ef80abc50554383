/** Writes any number of rows in one statement. */
import { getTableName, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { copyLines, formatCopyValues } from "../common/copy";
import type { Queryable } from "../common/database";
import { transactions, type TransactionRecord } from "./tables";

type Field = keyof TransactionRecord;
type Values = Partial<TransactionRecord>;

const getFields = (values: Values) => Object.keys(values) as Field[];
const toColumnName = (field: Field) => sql.identifier(toSnakeCase(field));
const toColumnType = (field: Field) => sql.raw(transactions[field].getSQLType());
const joinColumnNames = (fields: Field[]) => sql.join(fields.map(toColumnName), sql`, `);

function unnestRows(rows: Values[], fields: Field[]): SQL {
  const arrays = fields.map(
    (field) => sql`${sql.param(rows.map((row) => row[field]))}::${toColumnType(field)}[]`,
  );
  return sql`unnest(${sql.join(arrays, sql`, `)}) as input(${joinColumnNames(fields)})`;
}

/**
 * All `rows` must have the same fields in the same order, and `commonValues` apply to every row.
 * PostgreSQL stores the first rows while the generator computes later ones.
 */
export async function insertTransactions(
  tx: Queryable,
  commonValues: Values,
  rows: Generator<Values, void>,
): Promise<void> {
  const firstRow = rows.next().value;
  if (!firstRow) return;
  const commonText = formatCopyValues(Object.values(commonValues));
  const formatLine = (row: Values) => `${commonText}\t${formatCopyValues(Object.values(row))}`;
  const firstLine = formatLine(firstRow);

  function* generateLines() {
    yield firstLine;
    for (const row of rows) yield formatLine(row);
  }
  await copyLines(tx, {
    tableName: getTableName(transactions),
    columnNames: [...getFields(commonValues), ...getFields(firstRow)].map(toSnakeCase),
    lines: generateLines(),
  });
}

/** All `rows` must have the same fields. */
export async function updateTransactions(
  tx: Queryable,
  rows: (Values & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = getFields(rows[0]);
  const assignments = fields
    .filter((field) => field !== "id")
    .map((field) => sql`${toColumnName(field)} = input.${toColumnName(field)}`);
  await tx.execute(sql`
    update ${transactions} set ${sql.join(assignments, sql`, `)}
    from ${unnestRows(rows, fields)} where ${transactions.id} = input.id`);
}

/** Unlike `inArray`, this takes one parameter however many rows there are. */
export function hasAnyId(rows: { id: string }[]): SQL {
  return sql`${transactions.id} = any(${sql.param(rows.map((row) => row.id))}::uuid[])`;
}
