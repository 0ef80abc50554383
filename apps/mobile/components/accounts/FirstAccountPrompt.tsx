import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useAddAccount } from "./useAddAccount";

export function FirstAccountPrompt() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const addAccount = useAddAccount();
  return (
    <EmptyState
      icon="link-outline"
      title={t("accounts.empty.title")}
      message={t(isOnline ? "accounts.empty.message" : "common.connection.required")}
      action={{ label: t("accounts.add"), ...addAccount }}
    />
  );
}
