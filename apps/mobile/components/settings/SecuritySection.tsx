import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Badge, ListCard, ListRow, Section } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";

export function SecuritySection() {
  const { t } = useTranslation();
  const user = useCurrentUser().data;
  const needsConfirmation = user?.emailConfirmed === false;
  return (
    <Section title={t("security.title")}>
      <ListCard>
        <ListRow
          icon="mail-outline"
          title={t("auth.fields.email")}
          subtitle={user?.email}
          onPress={() => router.navigate(needsConfirmation ? "/confirm-email" : "/settings/email")}
        >
          {needsConfirmation && <Badge tone="warning" label={t("security.confirmEmail.badge")} />}
        </ListRow>
        <ListRow
          icon="lock-closed-outline"
          title={t("security.password.title")}
          onPress={() => router.navigate("/settings/password")}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t("security.devices.title")}
          onPress={() => router.navigate("/settings/devices")}
        />
      </ListCard>
    </Section>
  );
}
