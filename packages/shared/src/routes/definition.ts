import { z } from "zod";

/** Describes one route. Server validation, the client and the OpenAPI document derive from it. */
export interface RouteDefinition {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** An Express path, such as `/accounts/:id`. */
  path: string;
  summary: string;
  /** `user` takes a session token and `partner` the partner bank's key, both as bearer tokens. */
  access: "public" | "user" | "partner";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** When set, the request body is `application/octet-stream`, up to this many bytes. */
  maxUploadBytes?: number;
  /** When set, the success response is a string of this media type instead of JSON. */
  responseMediaType?: "text/csv" | "text/html";
  /** Success responses by HTTP status. Every failure has the shape of `errorBodySchema`. */
  responses: Record<number, z.ZodType>;
}

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

type RequestPart = "params" | "query" | "body";

/** What a client passes for `Route`. */
export type RouteInput<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.input<Route[Part]>;
};

/** What the server's handler receives for `Route`, after validation. */
export type ParsedRouteInput<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.output<Route[Part]>;
};

/** The union of the `{status, body}` pairs that `Route` can answer with. */
export type RouteResponse<Route extends RouteDefinition> = {
  [Status in keyof Route["responses"]]: Status extends 204
    ? { status: Status; body?: undefined }
    : { status: Status; body: z.output<Route["responses"][Status]> };
}[keyof Route["responses"] & number];

export const noContent = { 204: z.undefined() };

export const idParamsSchema = z.object({ id: z.guid() });

/** For a list whose `nextCursor` is the offset of its next page. */
export const offsetCursorQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,6}$/)
    .optional(),
});

/** The `body` of a route that sets `maxUploadBytes`. */
export const uploadBodySchema = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array,
  "Expected the file's bytes as application/octet-stream",
);

export function createListSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorBodySchema = z.object({
  error: z.object({
    /** Stable and machine-readable. The app chooses its translated text by this code. */
    code: z.string(),
    message: z.string(),
    /** Values for the translated text, such as a line number or a limit. */
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
export type ErrorDetails = NonNullable<ErrorBody["error"]["details"]>;
