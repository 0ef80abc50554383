import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import appIcon from "@/assets/images/icon.png";
import { Button, IconCircle, ListCard, ListRow, Screen, Text } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { useAppSelector } from "@/store";
import { OperatorNotice } from "./OperatorNotice";

const BENEFITS = [
  { key: "automatic", icon: "sync" },
  { key: "countedOnce", icon: "checkmark-done" },
  { key: "secure", icon: "lock-closed" },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const serviceInfo = useServiceInfo();
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);

  useEffect(() => {
    if (hasSessionExpired) router.navigate("/sign-in");
  }, [hasSessionExpired]);

  return (
    <Screen
      footer={
        <>
          <Button label={t("auth.welcome.signUp")} onPress={() => router.navigate("/sign-up")} />
          <Button
            label={t("auth.signIn.title")}
            variant="secondary"
            onPress={() => router.navigate("/sign-in")}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <Image aria-hidden source={appIcon} style={styles.appIcon} />
        <Text role="heading" variant="display">
          {t("common.appName")}
        </Text>
        <Text color="textMuted" align="center">
          {t("auth.welcome.tagline", serviceInfo)}
        </Text>
      </View>
      <ListCard>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconCircle name={icon} />}
            title={t(`auth.welcome.${key}.title`)}
            subtitle={t(`auth.welcome.${key}.description`)}
          />
        ))}
      </ListCard>
      <OperatorNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  appIcon: { width: 72, height: 72, marginBottom: spacing.sm, borderRadius: radius.sheet },
});
