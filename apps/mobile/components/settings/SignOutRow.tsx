import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, ListRow } from "@/components/ui";
import { useSessionManager } from "@/context/runtime";

export function SignOutRow() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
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
        message={t("settings.signOut.message")}
        confirmLabel={t("settings.signOut.action")}
        onConfirm={() => void sessionManager.signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
