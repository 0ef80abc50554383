import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { BankSection } from "./BankSection";
import { CameraSection } from "./CameraSection";
import { ClockSection } from "./ClockSection";
import { panelQueryClient } from "./controls";
import { DemoSections } from "./DemoSections";
import { MailSection } from "./MailSection";
import { SubscriptionSection } from "./SubscriptionSection";
import "./panel.css";
import { PushSection } from "./PushSection";

/** Equals the breakpoint in frame.css and panel.css. */
const SIDE_BY_SIDE_MIN_WIDTH = 820;

/** Stands beside the phone, or behind a button on a narrow window. */
export function DevPanel() {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  if (!isWide && !isOpen) {
    return (
      <button className="panel-toggle" aria-label="Dev panel" onClick={() => setIsOpen(true)}>
        DEV
      </button>
    );
  }
  return (
    <QueryClientProvider client={panelQueryClient}>
      <aside className="panel" lang="en" aria-label="Dev panel">
        <header>
          <strong>Tsuzuri dev panel</strong>
          {!isWide && <button onClick={() => setIsOpen(false)}>Back to the app</button>}
        </header>
        <DemoSections onSignedIn={() => setIsOpen(false)} />
        <BankSection />
        <SubscriptionSection />
        <CameraSection />
        <ClockSection />
        <PushSection />
        <MailSection />
      </aside>
    </QueryClientProvider>
  );
}
