import express, { type ErrorRequestHandler, type Router } from "express";
import { createServer } from "node:http";
import { z } from "zod";
import { allowLoopbackOrigins } from "./dev-api";
import { listenOnLoopback } from "./stand-ins/stand-in";

const handleControlError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  if (error instanceof z.ZodError) {
    response
      .status(400)
      .json({ error: { code: "invalid_input", message: z.prettifyError(error) } });
  } else {
    response.status(500).json({ error: { code: "internal_error", message: error.message } });
  }
};

/** Serves the routes through which the dev panel and the tests drive the stand-ins. */
export function startControlServer(routers: Router[], port: number) {
  const app = express();
  app.use(allowLoopbackOrigins, express.json({ limit: "100mb" }), ...routers);
  app.use(handleControlError);
  return listenOnLoopback(createServer(app), port);
}
