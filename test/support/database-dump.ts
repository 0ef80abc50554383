import type { Database } from "@tsuzuri/backend/common/database";

/** Returns every row of every table in every schema, one a line, after its table's name. */
export async function dumpDatabase({ $client }: Database): Promise<string> {
  const { rows: tables } = await $client.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const lines: string[] = [];
  for (const { name } of tables) {
    const { rows } = await $client.query(`select record::text as text from ${name} record`);
    lines.push(...rows.map(({ text }) => `${name} ${text}`));
  }
  return lines.join("\n");
}
