import { expect, test } from "vitest";
import { createLogger, describeError } from "../logger";

test("a field outside the allow-list is not written", () => {
  const lines = [];
  createLogger({ write: (line) => lines.push(line) }).info("request", {
    status: 200,
    password: "x",
  });
  expect(JSON.parse(lines[0])).toMatchObject({ event: "request", status: 200 });
  expect(lines[0]).not.toContain("password");
});

test("an error is described without its message, even one that resembles a stack frame", () => {
  const fields = describeError(new TypeError("params: marker\n    at marker"));
  expect(fields).toMatchObject({
    errorName: "TypeError",
    stackFrames: expect.stringContaining("logger.test.ts"),
  });
  expect(JSON.stringify(fields)).not.toContain("marker");
});
