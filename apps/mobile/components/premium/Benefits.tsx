import { FREE_GROUP_LIMIT, FREE_HISTORY_MONTHS, FREE_LINK_LIMIT } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, IconCircle, ListCard, ListRow, Section, Text, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { benefitSchema, type Benefit } from "@/lib/paywall";

const BENEFIT_ICONS: Record<Benefit, IconName> = {
  push: "notifications-outline",
  mail: "mail-outline",
  history: "time-outline",
  links: "link-outline",
  groups: "albums-outline",
  assets: "stats-chart-outline",
  support: "shield-checkmark-outline",
};

const FREE_LIMITS = {
  linkLimit: FREE_LINK_LIMIT,
  groupLimit: FREE_GROUP_LIMIT,
  monthCount: FREE_HISTORY_MONTHS,
};

export function FeaturedBenefit({ benefit }: { benefit: Benefit }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.featured}>
      <IconCircle name={BENEFIT_ICONS[benefit]} size={56} />
      <Text role="heading" variant="title" align="center">
        {t(`premium.benefits.${benefit}.title`)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {t(`premium.benefits.${benefit}.description`, FREE_LIMITS)}
      </Text>
    </Card>
  );
}

export function OtherBenefits({ featuredBenefit }: { featuredBenefit: Benefit }) {
  const { t } = useTranslation();
  const benefits = benefitSchema.options.filter((benefit) => benefit !== featuredBenefit);
  return (
    <Section title={t("premium.paywall.otherBenefits")} footnote={t("premium.paywall.freeUse")}>
      <ListCard>
        {benefits.map((benefit) => (
          <ListRow
            key={benefit}
            leading={<IconCircle name={BENEFIT_ICONS[benefit]} />}
            title={t(`premium.benefits.${benefit}.title`)}
            subtitle={t(`premium.benefits.${benefit}.description`, FREE_LIMITS)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ featured: { alignItems: "center", gap: spacing.sm } });
