import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Badge, Button, ListCard, Section, SwitchRow } from "@/components/ui";
import { opacities } from "@/constants/theme";
import { useEntitlements } from "@/hooks/useEntitlements";
import { usePremiumUnlock } from "@/hooks/usePremiumUnlock";
import { NotificationPreview, type NotificationPreviewProps } from "./NotificationPreview";

interface AlertSectionProps extends PropsWithChildren {
  medium: "push" | "mail";
  isOn: boolean;
  /** Also called with true when the user returns from the Paywall with premium. */
  onChange: (isOn: boolean) => void;
  lockedPreview: NotificationPreviewProps;
  footnote: string;
  /** Shown under the card, like `children` inside it, while the alert is on. */
  banner?: ReactNode;
}

/** A premium alert's switch. On a plan without alerts it is locked and shows an example. */
export function AlertSection({
  medium,
  isOn,
  onChange,
  lockedPreview,
  footnote,
  banner,
  children,
}: AlertSectionProps) {
  const { t } = useTranslation();
  const canReceiveAlerts = useEntitlements()?.canReceiveAlerts;
  const unlockPremium = usePremiumUnlock();
  const unlockAlert = () => unlockPremium(medium, () => onChange(true));
  const section = { title: t(`notifications.${medium}.section`), footnote };
  const row = {
    title: t(`notifications.${medium}.title`),
    subtitle: t(`notifications.${medium}.subtitle`),
  };

  if (canReceiveAlerts) {
    return (
      <Section {...section}>
        <ListCard>
          <SwitchRow {...row} isOn={isOn} onChange={onChange} />
          {isOn && children}
        </ListCard>
        {isOn && banner}
      </Section>
    );
  }
  return (
    <Section
      {...section}
      trailing={<Badge tone="info" icon="lock-closed" label={t("premium.plans.premium")} />}
    >
      <ListCard>
        {/* Screen readers get the disabled switch and the button. A touch anywhere also unlocks. */}
        <Pressable
          accessible={false}
          focusable={false}
          onPress={unlockAlert}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <View style={styles.inert}>
            <SwitchRow {...row} isOn={false} isDisabled onChange={unlockAlert} />
            <NotificationPreview {...lockedPreview} />
          </View>
        </Pressable>
        <Button
          variant="text"
          icon="lock-open-outline"
          label={t(`notifications.${medium}.unlock`)}
          onPress={unlockAlert}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  inert: { pointerEvents: "none" },
});
