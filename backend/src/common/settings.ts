import { createPrivateKey } from "node:crypto";
import { z } from "zod";

export class SettingsError extends Error {}

export const portSetting = z.coerce.number().int().min(0).max(65_535);

function isPrivateKey(pem: string): boolean {
  try {
    createPrivateKey(pem);
    return true;
  } catch {
    return false;
  }
}

/** A PEM private key. A line break may be written as `\n`, as in a service account's JSON file. */
export const privateKeySetting = z
  .string()
  .transform((pem) => pem.replaceAll("\\n", "\n"))
  .refine(isPrivateKey, "Expected a PEM private key");

/** Settings that both the API and the worker read. */
export const coreSettings = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).optional(),
  OPERATOR_NAME: z.string(),
  SUPPORT_EMAIL: z.email(),
};

/** Parses environment variables. The error names each missing or invalid one, never its value. */
export function parseSettings<Shape extends z.ZodRawShape>(
  shape: Shape,
  environment: NodeJS.ProcessEnv,
): z.output<z.ZodObject<Shape>> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = z.object(shape).safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values
      ? `Setting ${name} is invalid: ${issue.message}`
      : `Setting ${name} is missing.`;
  });
  throw new SettingsError(problems.join("\n"));
}
