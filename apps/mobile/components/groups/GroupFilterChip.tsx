import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FilterChip } from "@/components/transactions/FilterChip";
import { useGroups } from "@/hooks/useGroups";

interface GroupFilterChipProps {
  value: string | undefined;
  onChange: (groupId: string | undefined) => void;
}

export function GroupFilterChip(props: GroupFilterChipProps) {
  const { t } = useTranslation();
  const groups = useGroups().data?.items ?? [];
  return (
    <FilterChip
      {...props}
      label={t("groups.group")}
      allLabel={t("groups.everything")}
      options={groups.map(({ id, name }) => ({ value: id, label: name }))}
      action={{ label: t("groups.manage"), onPress: () => router.navigate("/groups") }}
    />
  );
}
