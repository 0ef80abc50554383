import { useTranslation } from "react-i18next";
import { ListCard, Section, SwitchRow } from "@/components/ui";
import { useSaveAlertSettings } from "@/hooks/useAlertSettings";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { TimeRow } from "./TimeRow";

const DEFAULT_REMINDER_TIME = "21:00";

export function ReminderSection({ time }: { time: string | null }) {
  const { t } = useTranslation();
  const saveSettings = useSaveAlertSettings();
  const { requestPermission } = useNotificationPermission();

  function setReminder(isOn: boolean) {
    saveSettings({ reminderTime: isOn ? DEFAULT_REMINDER_TIME : null });
    if (isOn) requestPermission();
  }

  return (
    <Section
      title={t("notifications.reminder.section")}
      footnote={t("notifications.reminder.footnote")}
    >
      <ListCard>
        <SwitchRow
          title={t("notifications.reminder.title")}
          subtitle={t("notifications.reminder.subtitle")}
          isOn={time !== null}
          onChange={setReminder}
        />
        {time !== null && (
          <TimeRow
            title={t("notifications.reminder.time")}
            value={time}
            onChange={(reminderTime) => saveSettings({ reminderTime })}
          />
        )}
      </ListCard>
    </Section>
  );
}
