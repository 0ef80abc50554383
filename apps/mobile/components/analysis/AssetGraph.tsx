import type { AssetHistory, AssetPoint } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UnknownBalanceNote } from "@/components/accounts/UnknownBalanceNote";
import { AreaChart } from "@/components/charts/AreaChart";
import { Amount, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAssetColor } from "@/hooks/useAssetColor";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { stackAssetTypes, toBalancePoint } from "./asset-series";

const CHART_HEIGHT = 192;

interface AssetGraphProps {
  history: AssetHistory;
  /** The selected one of `history.points`. */
  point: AssetPoint;
  onSelectDate: (date: string) => void;
}

export function AssetGraph({ history, point, onSelectDate }: AssetGraphProps) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useDateFormatter();
  const getAssetColor = useAssetColor();
  const { points, unknownBalanceCount } = history;
  const [firstPoint = point] = points;
  const hasChart = points.length > 1;

  return (
    <>
      <View testID="asset-readout">
        <View style={styles.line}>
          <Text variant="label" color="textMuted" style={styles.title}>
            {t("accounts.totals.assets")}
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
        <UnknownBalanceNote count={unknownBalanceCount} />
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
          onSelectDate={onSelectDate}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {t("accountDetail.history.tooShort")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  title: { flexGrow: 1 },
});
