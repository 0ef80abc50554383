import type { AssetHistory } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AreaChart } from "@/components/charts/AreaChart";
import { Amount, Card, Divider, FigureRow, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAssetColor } from "@/hooks/useAssetColor";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { findNearestPoint, stackAssetTypes, toBalancePoint } from "./asset-series";
import { AssetBreakdown } from "./AssetBreakdown";

const CHART_HEIGHT = 192;

/** Every figure follows the date that is selected on the chart. */
export function AssetHistoryView({ history }: { history: AssetHistory }) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useDateFormatter();
  const getAssetColor = useAssetColor();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { points, unknownBalanceCount } = history;
  const firstPoint = points[0];
  const point = selectedDate ? findNearestPoint(points, selectedDate) : points.at(-1);
  if (!firstPoint || !point) return null;

  const hasChart = points.length > 1;
  return (
    <>
      <Card>
        <View testID="asset-readout">
          <View style={styles.line}>
            <Text variant="label" color="textMuted" style={styles.title}>
              {t("home.assets.title")}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDate(point.date)}
            </Text>
          </View>
          <Amount value={point.assets} variant="display" />
          {hasChart && (
            <View style={styles.line}>
              <Amount value={point.assets - firstPoint.assets} kind="movement" variant="label" />
              <Text variant="small" color="textMuted">
                {t("analysis.assets.since", { date: formatShortDate(firstPoint.date) })}
              </Text>
            </View>
          )}
          {unknownBalanceCount > 0 && (
            <Text variant="small" color="warning">
              {t("home.assets.omitted", { count: unknownBalanceCount })}
            </Text>
          )}
        </View>
        {hasChart ? (
          <AreaChart
            height={CHART_HEIGHT}
            points={points.map(toBalancePoint)}
            layers={stackAssetTypes(points).map(({ type, data }) => ({
              color: getAssetColor(type),
              data,
            }))}
            interpolation="linear"
            cursor={toBalancePoint(point)}
            onSelectDate={setSelectedDate}
          />
        ) : (
          <Text variant="caption" color="textMuted">
            {t("accountDetail.history.tooShort")}
          </Text>
        )}
        <Divider />
        <FigureRow
          figures={[
            { label: t("home.assets.debt"), amount: <Amount value={point.debt} /> },
            { label: t("home.assets.net"), amount: <Amount value={point.assets + point.debt} /> },
          ]}
        />
      </Card>
      <AssetBreakdown point={point} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  title: { flexGrow: 1 },
});
