import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { radius, spacing, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useErrorText } from "@/hooks/useErrorText";
import { findRequiredBenefit, openPaywall } from "@/lib/paywall";
import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
}

export function Banner({
  tone = "info",
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: BannerProps) {
  const { foreground, background } = useColors().tones[tone];
  const isAlert = tone === "danger";

  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);

  return (
    <View
      role={isAlert ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon name={icon} size={18} tint={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="label" style={{ color: foreground }}>
            {title}
          </Text>
        )}
        <Text variant="caption" style={{ color: foreground }}>
          {message}
        </Text>
        {action && <Button {...action} variant="secondary" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

/** Shows the translated text of `error`, and nothing when it is null or undefined. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (error === null || error === undefined) return null;
  const benefit = findRequiredBenefit(error);
  const action = benefit && { label: t("premium.seePremium"), onPress: () => openPaywall(benefit) };
  return <Banner tone="danger" message={getErrorText(error)} action={action} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  content: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: "flex-start", maxWidth: "100%", marginTop: spacing.xs },
});
