import {
  errorBodySchema,
  routes,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
  type Routes,
} from "@tsuzuri/shared";
import axios, { isCancel, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { RequestFailure } from "./request-failure";

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export interface ClientOptions {
  baseUrl: string;
  getToken?: () => string | null;
  /** Called when the server rejects the token that is still the current one. */
  onSessionExpired?: () => void;
}

type Operation<Route extends RouteDefinition> = (
  ...input: keyof RouteInput<Route> extends never ? [] : [RouteInput<Route>]
) => Promise<RouteResponse<Route>["body"]>;

/** One method for each entry of the route table. It resolves to the response body. */
export type TsuzuriClient = { [Name in keyof Routes]: Operation<Routes[Name]> };

interface UntypedInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function buildRequest(route: RouteDefinition, input: UntypedInput, token: string | null) {
  const { params = {}, query, body } = input;
  const isUpload = body instanceof Uint8Array;
  const timeoutMs =
    isUpload || route.responseMediaType ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  return {
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? "")),
    params: query,
    // axios sends the whole ArrayBuffer behind a view, so copy exactly the viewed bytes.
    data: isUpload ? new Uint8Array(body).buffer : body,
    headers: {
      ...(token !== null && { Authorization: `Bearer ${token}` }),
      ...(isUpload && { "Content-Type": "application/octet-stream" }),
    },
    // Android reports the expiry of the `timeout` option as a network error.
    signal: AbortSignal.timeout(timeoutMs),
  } satisfies AxiosRequestConfig;
}

function throwTransportFailure(error: unknown): never {
  const isTimeout = isCancel(error);
  throw new RequestFailure(
    null,
    isTimeout
      ? { code: "timeout", message: "The request timed out." }
      : { code: "network_error", message: "The server could not be reached." },
  );
}

function toResponseFailure({ status, data }: AxiosResponse<unknown>): RequestFailure {
  const error = errorBodySchema.safeParse(data).data?.error;
  return new RequestFailure(
    status,
    error ?? { code: "unexpected_response", message: `Unexpected response with HTTP ${status}.` },
  );
}

export function createClient(options: ClientOptions): TsuzuriClient {
  const http = axios.create({ baseURL: options.baseUrl, maxRedirects: 0, validateStatus: null });
  const getToken = options.getToken ?? (() => null);

  async function sendRequest(route: RouteDefinition, input: UntypedInput = {}): Promise<unknown> {
    const token = route.access === "public" ? null : getToken();
    const response = await http
      .request<unknown>(buildRequest(route, input, token))
      .catch(throwTransportFailure);
    if (response.status in route.responses) {
      return response.status === 204 ? undefined : response.data;
    }
    // A late 401 for a previous session must not end the session that replaced it.
    if (response.status === 401 && token !== null && token === getToken()) {
      options.onSessionExpired?.();
    }
    throw toResponseFailure(response);
  }

  const operations = Object.entries(routes).map(([name, route]) => [
    name,
    (input?: UntypedInput) => sendRequest(route, input),
  ]);
  return Object.fromEntries(operations) as TsuzuriClient;
}
