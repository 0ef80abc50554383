import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

/** Keeps the stand-ins' state between starts, outside the product's database. */
export interface StateStore {
  load<Value>(name: string, initialValue: Value): Value;
  save(name: string, value: unknown): void;
}

/** Starts empty and keeps nothing. */
export const transientStateStore: StateStore = {
  load: (_name, initialValue) => initialValue,
  save: () => undefined,
};

export function createFileStateStore(directory: string): StateStore {
  mkdirSync(directory, { recursive: true });
  const getFilePath = (name: string) => path.join(directory, `${name}.json`);
  return {
    load<Value>(name: string, initialValue: Value) {
      const filePath = getFilePath(name);
      if (!existsSync(filePath)) return initialValue;
      return JSON.parse(readFileSync(filePath, "utf8")) as Value;
    },
    save(name, value) {
      const filePath = getFilePath(name);
      writeFileSync(`${filePath}.tmp`, JSON.stringify(value));
      renameSync(`${filePath}.tmp`, filePath);
    },
  };
}
