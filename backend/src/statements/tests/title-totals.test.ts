import { expect, it } from "vitest";
import { BANK_HEADER, readAmounts } from "./read-text";

const BANK_ROW = "2026/11/01,電気,800,,900";

it.each([
  ["a row count from before it was filtered", "明細件数,2", BANK_HEADER, BANK_ROW],
  ["a closing balance from before it was filtered", "期末残高,500", BANK_HEADER, BANK_ROW],
  [
    "a bill that includes earlier revolving debt",
    "今回ご請求額,5000",
    "利用日,利用店名,支払区分,利用金額",
    "2026/11/01,書店,1回,800",
  ],
])("reads a file whose title has %s", (_name, ...lines) => {
  expect(readAmounts(lines)).toEqual([-800]);
});
