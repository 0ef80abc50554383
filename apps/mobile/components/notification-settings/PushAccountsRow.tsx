import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, ErrorBanner, ListCard, ListRow, SwitchRow, Text } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";
import { useAlertSettingsMutation } from "@/hooks/useAlertSettings";

/** Mutes accounts one by one. File accounts are left out, since an upload is never announced. */
export function PushAccountsRow({ mutedAccountIds }: { mutedAccountIds: string[] }) {
  const { t } = useTranslation();
  // A failure is shown in the sheet, which would cover a toast.
  const { mutate: saveSettings, error } = useAlertSettingsMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const accounts = useAccounts().data?.items.filter(({ linkMethod }) => linkMethod === "login");
  const title = t("notifications.accounts.title");

  function setAccountPush(accountId: string, isOn: boolean) {
    const otherIds = mutedAccountIds.filter((id) => id !== accountId);
    saveSettings({ mutedAccountIds: isOn ? otherIds : [...otherIds, accountId] });
  }

  if (accounts === undefined) return <ListRow title={title} />;
  if (accounts.length === 0) {
    return <ListRow title={title} subtitle={t("notifications.accounts.none")} />;
  }
  const enabledCount = accounts.filter(({ id }) => !mutedAccountIds.includes(id)).length;
  return (
    <>
      <ListRow
        title={title}
        value={t("notifications.accounts.count", { enabledCount, totalCount: accounts.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={title}
        footer={error ? <ErrorBanner error={error} /> : undefined}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListCard>
          {accounts.map(({ id, displayName }) => (
            <SwitchRow
              key={id}
              title={displayName}
              isOn={!mutedAccountIds.includes(id)}
              onChange={(isOn) => setAccountPush(id, isOn)}
            />
          ))}
        </ListCard>
        <Text variant="small" color="textMuted">
          {t("notifications.accounts.footnote")}
        </Text>
      </BottomSheet>
    </>
  );
}
