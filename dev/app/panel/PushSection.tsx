import { useQuery } from "@tanstack/react-query";
import type { NotificationPermission } from "@/lib/notification-services";
import { clock } from "../adapters/clock";
import { getPushToken, rotatePushToken, type GatewayPush } from "../adapters/notifications/push";
import { loadReminders } from "../adapters/notifications/reminders";
import {
  setPermission,
  tapNotification,
  tapNotificationFromColdStart,
  useSystemState,
} from "../adapters/notifications/system";
import { advanceClock, sendControl, useControlData, usePanelAction } from "./controls";
import { PanelSection } from "./PanelSection";

const VISIBLE_PUSH_COUNT = 8;
const APNS_FAILURE_PATH = "/pushes/failures/ios";
const GATEWAY_NAMES = { ios: "APNs", android: "FCM" };
const PERMISSION_LABELS: Record<NotificationPermission, string> = {
  undetermined: "Not asked yet",
  granted: "Allowed",
  denied: "Denied",
};

async function setApnsOutage(isDown: boolean) {
  if (isDown) await sendControl("PUT", APNS_FAILURE_PATH, { reason: "ServiceUnavailable" });
  else await sendControl("DELETE", APNS_FAILURE_PATH);
  return "A push that meets the outage is retried after 15 minutes.";
}

async function jumpToReminder(fireAt: Date) {
  await advanceClock(Math.max(0, (fireAt.getTime() - clock.now().getTime()) / 1000 + 1));
  return "The clock is at the reminder’s time, in the browser’s time zone.";
}

function PushEntry({ push, isNewest }: { push: GatewayPush; isNewest: boolean }) {
  const isForThisPhone = push.token === getPushToken();
  return (
    <details open={isNewest}>
      <summary>
        {push.title}{" "}
        <small>
          {GATEWAY_NAMES[push.platform]}, {isForThisPhone ? "this phone" : "another token"}
        </small>
      </summary>
      <pre>{push.body}</pre>
      {isForThisPhone && (
        <div className="row">
          <button onClick={() => tapNotification(push.data)}>Tap</button>
          <button onClick={() => tapNotificationFromColdStart(push.data)}>
            Tap with the app closed
          </button>
        </div>
      )}
    </details>
  );
}

export function PushSection() {
  const action = usePanelAction();
  const { permission } = useSystemState();
  const pushes = useControlData<{ items: GatewayPush[] }>("/pushes")?.items ?? [];
  const isApnsDown = Boolean(useControlData<{ ios: unknown }>("/pushes/failures")?.ios);
  const nextReminder = useQuery({ queryKey: ["reminders"], queryFn: loadReminders }).data?.[0];

  return (
    <PanelSection title="Pushes, newest first" action={action}>
      <div className="row">
        <label>
          Phone’s permission
          <select
            value={permission}
            onChange={({ target }) => setPermission(target.value as NotificationPermission)}
          >
            {Object.entries(PERMISSION_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
      </div>
      <div className="row">
        <button onClick={() => action.mutate(() => setApnsOutage(!isApnsDown))}>
          {isApnsDown ? "End APNs outage" : "Start APNs outage"}
        </button>
        <button onClick={rotatePushToken}>Rotate token</button>
        <button
          disabled={!nextReminder}
          onClick={() => nextReminder && action.mutate(() => jumpToReminder(nextReminder.fireAt))}
        >
          Jump to reminder
        </button>
      </div>
      {pushes
        .slice(-VISIBLE_PUSH_COUNT)
        .reverse()
        .map((push, index) => (
          <PushEntry key={pushes.length - index} push={push} isNewest={index === 0} />
        ))}
    </PanelSection>
  );
}
