import {
  createDatabase,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from "@tsuzuri/dev-backend/database-setup";
import { randomBytes } from "node:crypto";

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTestDatabase() {
  const name = `tsuzuri_test_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
