import { useQuery } from "@tanstack/react-query";
import { clock } from "../adapters/clock";
import { advanceClock, usePanelAction } from "./controls";
import { PanelSection } from "./PanelSection";

const JUMP_SECONDS = {
  "5 min": 301,
  "1 hour": 3600,
  "7 hours": 25_200,
  "1 day": 86_400,
  "31 days": 2_678_400,
};

const timeFormat = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "medium",
  timeStyle: "short",
  timeZone: "Asia/Tokyo",
});

async function jumpForward(seconds: number) {
  await advanceClock(seconds);
  return "All work that was due has run.";
}

export function ClockSection() {
  const action = usePanelAction();
  const time = useQuery({ queryKey: ["time"], queryFn: () => timeFormat.format(clock.now()) });
  return (
    <PanelSection title={`Clock: ${time.data ?? ""} in Tokyo`} action={action}>
      <div className="row">
        {Object.entries(JUMP_SECONDS).map(([label, seconds]) => (
          <button key={label} onClick={() => action.mutate(() => jumpForward(seconds))}>
            +{label}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
