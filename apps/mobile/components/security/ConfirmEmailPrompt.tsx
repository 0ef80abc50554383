import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LinkBanner } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";

/** Renders nothing once the address is confirmed. */
export function ConfirmEmailPrompt() {
  const { t } = useTranslation();
  const user = useCurrentUser().data;
  if (user === undefined || user.emailConfirmed) return null;
  return (
    <LinkBanner
      icon="mail-unread"
      message={t("security.confirmEmail.prompt")}
      onPress={() => router.navigate("/confirm-email")}
    />
  );
}
