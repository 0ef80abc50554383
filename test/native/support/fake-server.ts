import { routes } from "@tsuzuri/shared";
import { installNativeNetworking } from "./native-networking";
import { DEFAULT_RESPONSES } from "./responses";

/** A response that never arrives. */
export const NO_RESPONSE = Symbol("no response");

const contractViolations = [];

afterEach(() => expect(contractViolations.splice(0)).toEqual([]));

function matchRoute(method, pathname) {
  for (const [operationName, route] of Object.entries(routes)) {
    const match = new RegExp(`^${route.path.replace(/:\w+/g, "([^/]+)")}$`).exec(pathname);
    if (match === null || route.method !== method.toLowerCase()) continue;
    const paramNames = route.path.match(/(?<=:)\w+/g) ?? [];
    const params = Object.fromEntries(paramNames.map((name, index) => [name, match[index + 1]]));
    return { operationName, route, params };
  }
  throw new Error("The route table has no such route.");
}

/** Returns the first success status whose schema accepts `body`. */
function getResponseStatus(route, body) {
  const schemas = Object.entries(route.responses);
  const [status, schema] =
    schemas.find(([, schema]) => schema.safeParse(body).success) ?? schemas[0];
  schema.parse(body);
  return Number(status);
}

/** A request or a response that does not match the route table fails the test. */
export function startFakeServer(responseOverrides = {}) {
  const responses = { ...DEFAULT_RESPONSES, ...responseOverrides };
  const requests = [];

  function handleRequest({ method, url, body }) {
    const { pathname, searchParams } = new URL(url);
    const { operationName, route, params } = matchRoute(method, pathname);
    if (!(operationName in responses)) throw new Error(`${operationName} has no fake response.`);
    const request = {
      operationName,
      params: route.params?.parse(params),
      query: route.query?.parse(Object.fromEntries(searchParams)),
      body: route.body?.parse(body),
    };
    requests.push(request);

    const response = responses[operationName];
    if (response === NO_RESPONSE) return null;
    const responseBody = typeof response === "function" ? response(request) : response;
    return { status: getResponseStatus(route, responseBody), body: responseBody };
  }

  installNativeNetworking((request) => {
    try {
      return handleRequest(request);
    } catch (error) {
      contractViolations.push(`${request.method} ${request.url}: ${error.message}`);
      return null;
    }
  });

  return {
    listRequests: (operationName) =>
      requests.filter((request) => request.operationName === operationName),
  };
}
