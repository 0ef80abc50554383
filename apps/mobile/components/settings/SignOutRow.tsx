import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, ListRow } from "@/components/ui";
import { useApi, useSessionManager } from "@/context/runtime";

export function SignOutRow() {
  const { t } = useTranslation();
  const api = useApi();
  const sessionManager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);
  // The device is signed out even when the server cannot be reached.
  const signOut = useMutation({ mutationFn: () => api.signOut(), onSettled: () => sessionManager.end() });

  return (
    <>
      <ListRow icon="log-out-outline" title={t("settings.signOut.action")} hasChevron={false} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("settings.signOut.title")}
        message={t("settings.signOut.message")}
        confirmLabel={t("settings.signOut.action")}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
