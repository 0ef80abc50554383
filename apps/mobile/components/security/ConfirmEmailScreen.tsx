import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { CodeEntryScreen } from "@/components/auth/CodeEntryScreen";
import { Banner, Button, QueryContent, Screen, useToast } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useCacheUser, useCurrentUser } from "@/hooks/useCurrentUser";
import { useLeaveScreen } from "@/hooks/useLeaveScreen";

export function ConfirmEmailScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const leaveScreen = useLeaveScreen();
  const showToast = useToast();
  const cacheUser = useCacheUser();
  const userQuery = useCurrentUser();
  const user = userQuery.data;

  async function confirmEmail(code: string) {
    cacheUser(await api.confirmEmail({ body: { code } }));
    showToast(t("security.confirmEmail.confirmed"));
    leaveScreen();
  }

  if (user === undefined || user.emailConfirmed) {
    return (
      <Screen title={t("security.confirmEmail.title")}>
        <QueryContent query={userQuery}>
          {() => <Banner tone="success" message={t("auth.errors.email_already_confirmed")} />}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <CodeEntryScreen
      title={t("security.confirmEmail.title")}
      email={user.email}
      onSubmit={confirmEmail}
      onResend={() => api.resendConfirmationCode()}
    >
      <Banner
        tone="neutral"
        icon="shield-checkmark-outline"
        message={t("security.confirmEmail.benefit")}
      />
      <Button
        label={t("security.confirmEmail.wrongAddress")}
        variant="text"
        onPress={() => router.replace("/settings/email")}
      />
    </CodeEntryScreen>
  );
}
