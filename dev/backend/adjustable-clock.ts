import type { Clock } from "@tsuzuri/backend/common/clock";
import type { StateStore } from "./state-store";

export interface AdjustableClock extends Clock {
  advance(seconds: number): void;
}

/** Runs at the system clock's speed from `startTime`, and can jump forward. */
export function createAdjustableClock(state: StateStore, startTime?: Date): AdjustableClock {
  let offsetMs = state.load("clock-offset", startTime ? startTime.getTime() - Date.now() : 0);
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(seconds) {
      offsetMs += seconds * 1000;
      state.save("clock-offset", offsetMs);
    },
  };
}
