import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { opacities, sizes, spacing, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Unlimited by default. */
  titleLineCount?: number;
  subtitle?: string;
  /** Shown under the subtitle, such as badges. */
  children?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the end of the row, such as the current value of a setting. */
  value?: string;
  /** An amount, a badge or a button. With large text, it and `value` move under the title. */
  trailing?: ReactNode;
  /** An icon or a switch, which stays at the end of the row at every text size. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing` or `accessory`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  children,
  icon,
  leading,
  value,
  trailing,
  accessory,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined && accessory === undefined,
  isDisabled = false,
  accessibilityLabel,
  testID,
}: ListRowProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const details = (
    <>
      {value !== undefined && (
        <Text variant="caption" color="textMuted" style={!isTextLarge && styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor} />}
      {leading}
      <View style={styles.texts}>
        <Text color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
        {isTextLarge && <View style={styles.stackedDetails}>{details}</View>}
      </View>
      {!isTextLarge && details}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </>
  );

  if (onPress === undefined)
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={testID}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.surfacePressed },
        isDisabled && { opacity: opacities.disabled },
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
  stackedDetails: { alignItems: "flex-start" },
});
