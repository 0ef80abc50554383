import { listMonths, shiftMonth, toMonth } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { maxFontScales, opacities, sizes, spacing } from "@/constants/theme";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useToday } from "@/hooks/useToday";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { SelectSheet } from "./SelectSheet";
import { Text } from "./Text";

/** The sheet lists this many months. The arrow reaches earlier ones. */
const LISTED_MONTH_COUNT = 60;

interface MonthSelectorProps {
  /** `YYYY-MM` */
  month: string;
  onChange: (month: string) => void;
  /** Defaults to the current month. */
  maximumMonth?: string;
}

export function MonthSelector({ month, onChange, maximumMonth }: MonthSelectorProps) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const lastMonth = maximumMonth ?? toMonth(today);
  const listMonthOptions = () =>
    listMonths(lastMonth, LISTED_MONTH_COUNT)
      .reverse()
      .map((value) => ({ value, label: formatMonth(value) }));

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t("common.previousMonth")}
        color="primary"
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.month, pressed && { opacity: opacities.pressed }]}
      >
        <Text
          variant="heading"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.label}
        >
          {formatMonth(month)}
        </Text>
        <Icon name="caret-down" size={12} />
      </Pressable>
      <IconButton
        icon="chevron-forward"
        label={t("common.nextMonth")}
        color="primary"
        isDisabled={month >= lastMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
      {isOpen && (
        <SelectSheet
          isVisible
          title={t("common.chooseMonth")}
          options={listMonthOptions()}
          value={month}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  label: { flexShrink: 1 },
  month: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
