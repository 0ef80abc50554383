import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Screen } from "@/components/ui";
import { useGroups } from "@/hooks/useGroups";
import { GroupForm } from "./GroupForm";

export function GroupEditScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroups();
  const group = query.data?.items.find((item) => item.id === id);

  if (group) return <GroupForm key={id} group={group} />;
  return (
    <Screen title={t("groups.edit")}>
      <QueryContent query={query}>
        {() => <EmptyState icon="help" tone="neutral" title={t("common.errors.not_found")} />}
      </QueryContent>
    </Screen>
  );
}
