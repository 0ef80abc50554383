import { useEffect, useState } from "react";
import { synchronizeClock } from "./adapters/clock";
import { SystemOverlay } from "./adapters/notifications/SystemOverlay";
import { devApp } from "./dev-app";
import "./frame.css";
import { DevPanel } from "./panel/DevPanel";

const CLOCK_POLL_INTERVAL_MS = 15_000;

export function DevRoot() {
  const [isClockReady, setIsClockReady] = useState(false);

  useEffect(() => {
    void synchronizeClock().then(() => setIsClockReady(true));
    const timer = setInterval(() => void synchronizeClock(), CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div className="phone">
        {isClockReady && <devApp.Root />}
        <SystemOverlay />
      </div>
      <DevPanel />
    </>
  );
}
