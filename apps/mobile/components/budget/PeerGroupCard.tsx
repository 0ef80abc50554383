import type { PeerGroup, SuggestionQuery } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Banner, Card, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface PeerGroupCardProps {
  answers: SuggestionQuery;
  peerGroup: PeerGroup;
}

function getFallback({ answers, peerGroup }: PeerGroupCardProps) {
  if (answers.incomeBand && !peerGroup.incomeBand) return "withoutIncome";
  return answers.region && !peerGroup.region ? "withoutRegion" : undefined;
}

/** Says whom the averages describe, and credits the survey. */
export function PeerGroupCard(props: PeerGroupCardProps) {
  const { t } = useTranslation();
  const { householdSize, ageBand, incomeBand, region } = props.peerGroup;
  const fallback = getFallback(props);
  return (
    <Card testID="peer-group">
      <Text role="heading" variant="bodyBold">
        {t("budget.suggestion.heading")}
      </Text>
      <View style={styles.badges}>
        <Badge tone="info" label={t("profile.personCount", { count: householdSize })} />
        <Badge tone="info" label={t(`profile.ageBands.${ageBand}`)} />
        {incomeBand && <Badge tone="info" label={t(`profile.incomeBands.${incomeBand}`)} />}
        {region && <Badge tone="info" label={t(`profile.regions.${region}`)} />}
      </View>
      {fallback && <Banner tone="neutral" message={t(`budget.suggestion.${fallback}`)} />}
      <Text variant="caption">{t("budget.suggestion.caveat")}</Text>
      <Text variant="small" color="textMuted">
        {t("budget.suggestion.credit")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
