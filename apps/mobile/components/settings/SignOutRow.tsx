import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ConfirmDialog, ListRow } from "@/components/ui";
import { useSessionManager } from "@/context/runtime";
import { useAppSelector } from "@/store";
import { selectUnsentEntries } from "@/store/selectors";

export function SignOutRow() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const unsentCount = useAppSelector(selectUnsentEntries).length;
  const hasUnsentEntries = unsentCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t("settings.signOut.action")}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("settings.signOut.title")}
        message={`${t("settings.signOut.message")}\n${t("receipts.signOutNote")}`}
        confirmLabel={t(
          hasUnsentEntries ? "entry.unsent.signOutAnyway" : "settings.signOut.action",
        )}
        isDestructive={hasUnsentEntries}
        onConfirm={() => void sessionManager.signOut()}
        onCancel={() => setIsConfirming(false)}
      >
        {hasUnsentEntries && (
          <Banner
            tone="warning"
            message={t("entry.unsent.signOutWarning", { count: unsentCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
