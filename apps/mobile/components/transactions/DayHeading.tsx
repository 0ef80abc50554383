import { StyleSheet, View } from "react-native";
import { Amount, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import type { DayItem } from "@/lib/ledger-list";

interface DayHeadingProps {
  day: DayItem;
  /** The sticky copy repeats a heading of the list, so screen readers skip it. */
  isStickyCopy: boolean;
}

export function DayHeading({ day, isStickyCopy }: DayHeadingProps) {
  const colors = useColors();
  const { formatWeekdayDate } = useDateFormatter();
  return (
    <View aria-hidden={isStickyCopy} style={[styles.row, { backgroundColor: colors.background }]}>
      <Text role="heading" variant="label">
        {formatWeekdayDate(day.date)}
      </Text>
      {day.netAmount !== null && (
        <Amount kind="movement" variant="caption" color="textMuted" value={day.netAmount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
