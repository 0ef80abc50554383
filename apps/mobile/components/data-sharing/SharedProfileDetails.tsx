import { SHARED_MONTH_COUNT, type SharedProfile } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { Amount, Chip, ChipRow, ListCard, ListRow, Section } from "@/components/ui";
import { useCategories } from "@/hooks/useCategories";
import { useDateFormatter } from "@/hooks/useDateFormatter";

function SharedTotals({ months }: Pick<SharedProfile, "months">) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const { getCategoryName } = useCategories();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const categories = months[selectedIndex]?.categories ?? [];
  return (
    <Section
      title={t("dataSharing.totals")}
      footnote={t("dataSharing.totalsNote", { monthCount: SHARED_MONTH_COUNT })}
    >
      <ChipRow>
        {months.map(({ month }, index) => (
          <Chip
            key={month}
            role="radio"
            label={formatMonth(month)}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </ChipRow>
      <ListCard>
        {categories.length === 0 && (
          <ListRow title={t("dataSharing.noTotals")} titleColor="textMuted" />
        )}
        {categories.map(({ categoryId, total }) => (
          <ListRow
            key={categoryId}
            leading={<CategoryIcon categoryId={categoryId} size={28} />}
            title={getCategoryName(categoryId)}
            trailing={<Amount value={total} color="text" />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** Shows every field of the record that the partner bank reads. */
export function SharedProfileDetails({ profile }: { profile: SharedProfile }) {
  const { t } = useTranslation();
  const { pseudonymousId, ageBand, incomeBand, region, months } = profile;
  const missingValue = t("common.notSelected");
  return (
    <>
      <Section
        title={t("dataSharing.profile")}
        action={{
          label: t("dataSharing.editProfile"),
          onPress: () => router.navigate("/settings/profile"),
        }}
      >
        <ListCard>
          <ListRow title={t("dataSharing.pseudonymousId")} subtitle={pseudonymousId} />
          <ListRow
            title={t("profile.ageBand")}
            value={ageBand ? t(`profile.ageBands.${ageBand}`) : missingValue}
          />
          <ListRow
            title={t("dataSharing.incomeBand")}
            value={incomeBand ? t(`profile.incomeBands.${incomeBand}`) : missingValue}
          />
          <ListRow
            title={t("profile.region")}
            value={region ? t(`profile.regions.${region}`) : missingValue}
          />
        </ListCard>
      </Section>
      <SharedTotals months={months} />
    </>
  );
}
