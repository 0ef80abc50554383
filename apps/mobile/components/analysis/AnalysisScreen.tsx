import { toMonth } from "@tsuzuri/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { GroupFilterChip } from "@/components/groups/GroupFilterChip";
import { TabScreen } from "@/components/navigation/TabScreen";
import { SegmentedControl } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useLedgerFilters } from "@/hooks/useLedgerFilters";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";
import { useToday } from "@/hooks/useToday";
import { AssetAnalysis } from "./AssetAnalysis";
import { SpendingAnalysis } from "./SpendingAnalysis";

const viewSchema = z.enum(["spending", "assets"]);

export function AnalysisScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const refreshLedger = useRefreshLedger();
  const { month = toMonth(today), groupId } = useLedgerFilters();
  const view = viewSchema.catch("spending").parse(useLocalSearchParams().view);

  return (
    <TabScreen title={t("common.tabs.analysis")} onRefresh={refreshLedger}>
      <View style={[styles.controls, !isTextLarge && styles.row]}>
        <View style={!isTextLarge && styles.views}>
          <SegmentedControl
            label={t("analysis.view")}
            options={viewSchema.options.map((value) => ({
              value,
              label: t(`analysis.views.${value}`),
            }))}
            value={view}
            onChange={(selectedView) => router.setParams({ view: selectedView })}
          />
        </View>
        <View style={!isTextLarge && styles.groupFilter}>
          <GroupFilterChip value={groupId} onChange={(id) => router.setParams({ groupId: id })} />
        </View>
      </View>
      {view === "spending" ? (
        <SpendingAnalysis
          scope={{ month, groupId }}
          onSelectMonth={(selectedMonth) => router.setParams({ month: selectedMonth })}
        />
      ) : (
        <AssetAnalysis groupId={groupId} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center" },
  views: { flex: 1 },
  groupFilter: { maxWidth: "36%" },
});
