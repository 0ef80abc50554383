import { expect, test } from "vitest";
import * as en from "../en";
import * as ja from "../ja";

test("both languages export the same features", () => {
  expect(new Set(Object.keys(en))).toEqual(new Set(Object.keys(ja)));
});
