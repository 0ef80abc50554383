import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { FallbackScreen } from "@/components/navigation/FallbackScreen";
import { useGroups } from "@/hooks/useGroups";
import { GroupForm } from "./GroupForm";

export function GroupEditScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroups();
  const group = query.data?.items.find((item) => item.id === id);

  if (group) return <GroupForm key={id} group={group} />;
  return <FallbackScreen title={t("groups.edit")} query={query} />;
}
