import type { QuietHours } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui";
import { useSaveAlertSettings } from "@/hooks/useAlertSettings";
import { TimeRow } from "./TimeRow";

const DEFAULT_QUIET_HOURS: QuietHours = { start: "22:00", end: "07:00" };

export function QuietHoursRows({ quietHours }: { quietHours: QuietHours | null }) {
  const { t } = useTranslation();
  const saveSettings = useSaveAlertSettings();
  return (
    <>
      <SwitchRow
        title={t("notifications.quietHours.title")}
        subtitle={t("notifications.quietHours.subtitle")}
        isOn={quietHours !== null}
        onChange={(isOn) => saveSettings({ quietHours: isOn ? DEFAULT_QUIET_HOURS : null })}
      />
      {quietHours && (
        <>
          <TimeRow
            title={t("notifications.quietHours.start")}
            value={quietHours.start}
            onChange={(start) => saveSettings({ quietHours: { ...quietHours, start } })}
          />
          <TimeRow
            title={t("notifications.quietHours.end")}
            value={quietHours.end}
            onChange={(end) => saveSettings({ quietHours: { ...quietHours, end } })}
          />
        </>
      )}
    </>
  );
}
