import { deviceRegistrationSchema } from "@tsuzuri/shared";
import { Router } from "express";
import { EventEmitter } from "node:events";
import type { StandInContext } from "../stand-in";
import { startApnsStandIn } from "./apns";
import { startFcmStandIn } from "./fcm";
import {
  failureSchema,
  type AcceptedPush,
  type GatewayFailure,
  type GatewayHooks,
} from "./gateway";

type Platform = AcceptedPush["platform"];
const platformSchema = deviceRegistrationSchema.shape.platform;

/** Starts the APNs and FCM stand-ins, which share one log of accepted pushes. */
export async function startPushStandIn(context: StandInContext) {
  const { state, clock } = context;
  const pushes = state.load<AcceptedPush[]>("pushes", []);
  const events = new EventEmitter();
  const failures: Record<Platform, GatewayFailure | null> = { ios: null, android: null };
  const requestCounts: Record<Platform, number> = { ios: 0, android: 0 };

  function setFailure(platform: Platform, failure: GatewayFailure | null): void {
    failures[platform] = failure;
  }

  function createHooks(platform: Platform): GatewayHooks {
    return {
      takeFailure() {
        requestCounts[platform] += 1;
        const failure = failures[platform];
        if (!failure || failure.count === 0) return undefined;
        if (Math.random() >= (failure.probability ?? 1)) return undefined;
        if (failure.count) setFailure(platform, { ...failure, count: failure.count - 1 });
        return failure;
      },
      acceptPush(push) {
        pushes.push({ ...push, platform, acceptedAt: clock.now().toISOString() });
        state.save("pushes", pushes);
        events.emit("push");
      },
    };
  }

  const apns = await startApnsStandIn(context, createHooks("ios"));
  const fcm = await startFcmStandIn(createHooks("android"));

  const controls = Router();
  controls.get("/pushes", ({ query: { token } }, response) => {
    response.json({ items: token ? pushes.filter((push) => push.token === token) : pushes });
  });
  controls.get("/pushes/failures", (_request, response) => {
    response.json(failures);
  });
  controls.put("/pushes/failures/:platform", (request, response) => {
    setFailure(platformSchema.parse(request.params.platform), failureSchema.parse(request.body));
    response.json(failures);
  });
  controls.delete("/pushes/failures/:platform", (request, response) => {
    setFailure(platformSchema.parse(request.params.platform), null);
    response.json(failures);
  });

  return {
    controls,
    endpoints: { apns: apns.endpoint, fcm: fcm.endpoint },
    /** Oldest first. */
    pushes,
    /** Emits `push` after each addition to `pushes`. */
    events,
    /** Valid requests so far, whether they were accepted or told to fail. */
    requestCounts,
    setFailure,
    async stop() {
      await Promise.all([apns.stop(), fcm.stop()]);
    },
  };
}
