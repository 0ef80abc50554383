import { institutionTypeSchema } from "@tsuzuri/shared";
import { describe, expect, it } from "vitest";
import { readStatement } from "../read-statement";
import { SAMPLES, sortByDateAndAmount, toRowMatchers } from "./samples";

const today = "2027-01-07";

describe.each(SAMPLES)("$name", ({ bytes, expected }) => {
  const readSample = (accountType = expected.type) => readStatement(bytes, { today, accountType });

  it("gives the expected rows", () => {
    expect(sortByDateAndAmount(readSample().rows)).toMatchObject(toRowMatchers(expected.rows));
  });

  it("gives the expected closing balance", () => {
    expect(readSample().balances.at(-1)?.amount ?? null).toBe(expected.balance);
  });

  it("gives the same statement for every account type", () => {
    for (const accountType of institutionTypeSchema.options) {
      expect(readSample(accountType)).toEqual(readSample());
    }
  });
});
