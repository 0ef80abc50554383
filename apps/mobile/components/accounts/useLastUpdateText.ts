import type { LinkedAccount } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { useDateFormatter } from "@/hooks/useDateFormatter";

export function useLastUpdateText({ linkMethod, lastSyncedAt }: LinkedAccount): string {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const hasLogin = linkMethod === "login";
  if (lastSyncedAt === null) return t(hasLogin ? "accounts.neverSynced" : "accounts.neverUploaded");
  const time = formatTimestamp(lastSyncedAt);
  return t(hasLogin ? "accounts.syncedAt" : "accounts.uploadedAt", { time });
}
