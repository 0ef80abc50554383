import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { maxFontScales, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { goBack } from "@/lib/navigation";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps {
  title: string;
  hasBackButton: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton,
  onBack = goBack,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.row}>
        {hasBackButton && (
          <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />
        )}
        <Text
          role="heading"
          variant={hasBackButton ? "heading" : "title"}
          numberOfLines={2}
          maxFontSizeMultiplier={hasBackButton ? maxFontScales.control : 1}
          style={[styles.title, !hasBackButton && styles.tabTitle]}
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  tabTitle: { paddingLeft: spacing.md },
});
