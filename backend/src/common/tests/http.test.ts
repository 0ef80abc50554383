import { startFileBackend } from "@test/file-backend";
import { routes } from "@tsuzuri/shared";
import { expect, test } from "vitest";

const backend = await startFileBackend();

async function sendRequest(path, body?) {
  const response = await fetch(backend.apiUrl + path, {
    method: body === undefined ? "GET" : "POST",
    headers: { "Content-Type": "application/json" },
    body,
  });
  return { status: response.status, body: await response.json() };
}

test("an unknown path gets the error shape", async () => {
  expect(await sendRequest("/missing")).toEqual({
    status: 404,
    body: { error: { code: "not_found", message: "Route not found." } },
  });
});

test("malformed JSON is a 400 that quotes nothing from the body", async () => {
  const response = await sendRequest("/auth/login", '{"password": marker-secret}');
  expect(response.status).toBe(400);
  expect(JSON.stringify([response, backend.logLines])).not.toContain("marker");
});

test("an oversized body is a 413 that states the limit", async () => {
  const response = await sendRequest("/auth/login", JSON.stringify({ email: "x".repeat(200_000) }));
  expect(response).toMatchObject({
    status: 413,
    body: { error: { details: { maxBytes: 100_000 } } },
  });
});

test("the OpenAPI document describes every route", async () => {
  const { body: document } = await sendRequest("/openapi.json");
  const operations = Object.values(document.paths).flatMap((path) => Object.values(path));
  expect(operations.map((operation) => operation.operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
});
