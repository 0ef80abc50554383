import { errorBodySchema, routes } from "@tsuzuri/shared";
import { expect } from "vitest";
import { z } from "zod";

function listSchemaPaths(schema, path) {
  return [
    path,
    ...(schema.anyOf ?? []).flatMap((option) => listSchemaPaths(option, path)),
    ...(schema.items ? listSchemaPaths(schema.items, `${path}.0`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
      listSchemaPaths(property, `${path}.${key}`),
    ),
  ];
}

/** Returns the path of each input that a route declares, such as `body.items.0.categoryId`. */
export function listFieldPaths(route) {
  const paths = ["params", "query", "body"].flatMap((part) => {
    if (!route[part]) return [];
    return listSchemaPaths(
      z.toJSONSchema(route[part], { io: "input", unrepresentable: "any" }),
      part,
    );
  });
  return [...new Set(paths)].filter((path) => path !== "params" && path !== "query");
}

export function listRouteNames(isIncluded = (_route) => true) {
  return Object.keys(routes).filter((name) => isIncluded(routes[name]));
}

export function getField(request, path) {
  return path.split(".").reduce((value, key) => value?.[key], request);
}

/** Returns a copy of `container` that has `value` at `path`. */
export function replaceField(container, path, value) {
  const [key, ...remainingKeys] = path.split(".");
  const isLastKey = remainingKeys.length === 0;
  const child = isLastKey ? value : replaceField(container[key], remainingKeys.join("."), value);
  return Array.isArray(container)
    ? container.with(Number(key), child)
    : { ...container, [key]: child };
}

export function expectClientError({ status, body, text }) {
  expect(String(status), text).toMatch(/^4/);
  expect(errorBodySchema.parse(body).error.code).toMatch(/^[a-z_]+$/);
}

export function expectDeclaredResponse(route, { status, body, text }) {
  expect(Object.keys(route.responses), text).toContain(String(status));
  // Parsing removes undeclared fields, so equality shows that there are none.
  expect(body).toEqual(route.responses[status].parse(body));
}
