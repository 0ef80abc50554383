import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Badge, Button, ListCard, Section, SwitchRow, type Action } from "@/components/ui";
import { opacities } from "@/constants/theme";
import { NotificationPreview, type NotificationPreviewProps } from "./NotificationPreview";

interface LockedAlertSectionProps {
  section: { title: string; footnote: string };
  row: { title: string; subtitle: string };
  preview: NotificationPreviewProps;
  unlockAction: Action;
}

/** A premium alert on a plan without it: the disabled switch, an example and the way to unlock it. */
export function LockedAlertSection({
  section,
  row,
  preview,
  unlockAction,
}: LockedAlertSectionProps) {
  const { t } = useTranslation();
  const badge = <Badge tone="info" icon="lock-closed" label={t("notifications.premiumBadge")} />;
  return (
    <Section {...section} trailing={badge}>
      <ListCard>
        {/* Screen readers get the disabled switch and the button. A touch anywhere also unlocks. */}
        <Pressable
          accessible={false}
          focusable={false}
          onPress={unlockAction.onPress}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <View style={styles.inert}>
            <SwitchRow {...row} isOn={false} isDisabled onChange={unlockAction.onPress} />
            <NotificationPreview {...preview} />
          </View>
        </Pressable>
        <Button {...unlockAction} variant="text" icon="lock-open-outline" />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  inert: { pointerEvents: "none" },
});
