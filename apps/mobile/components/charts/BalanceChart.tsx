import type { BalancePoint } from "@tsuzuri/shared";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Amount, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { AreaChart } from "./AreaChart";

const HEIGHT = 168;

/**
 * A step chart of `points`, which need two or more distinct dates in ascending order. Touching it
 * shows that day's balance.
 */
export function BalanceChart({ points }: { points: BalancePoint[] }) {
  const { formatDate } = useDateFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const cursorDate = selectedDate ?? last.date;
  const { balance } = points.findLast(({ date }) => date <= cursorDate) ?? first;
  return (
    <View>
      <View testID="chart-readout" style={styles.readout}>
        <Text variant="caption" color="textMuted">
          {formatDate(cursorDate)}
        </Text>
        <Amount value={balance} />
      </View>
      <AreaChart
        height={HEIGHT}
        points={points}
        interpolation="stepAfter"
        cursor={{ date: cursorDate, balance }}
        onSelectDate={setSelectedDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
