import type { Group } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import {
  Badge,
  Button,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
} from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";
import { useGroups } from "@/hooks/useGroups";
import { GroupLimitBanner } from "./GroupLimitBanner";

function GroupRow({ group }: { group: Group }) {
  const { t } = useTranslation();
  const accounts = useAccounts().data?.items ?? [];
  const memberNames = accounts
    .filter((account) => group.accountIds.includes(account.id))
    .map((account) => account.displayName);
  if (group.includesCash) memberNames.push(t("groups.cash"));
  return (
    <ListRow
      leading={<IconCircle name="albums-outline" tone={group.readOnly ? "neutral" : "info"} />}
      title={group.name}
      subtitle={memberNames.join(t("common.listSeparator")) || t("groups.noMembers")}
      onPress={() => router.navigate(`/groups/${group.id}`)}
    >
      {group.readOnly && <Badge label={t("common.readOnly")} icon="lock-closed" />}
    </ListRow>
  );
}

export function GroupsScreen() {
  const { t } = useTranslation();
  const query = useGroups();
  const groupCount = query.data?.items.length ?? 0;
  const isAtLimit = groupCount >= (query.data?.groupLimit ?? Infinity);
  const createAction = { label: t("groups.create"), onPress: () => router.navigate("/groups/new") };

  return (
    <Screen
      title={t("groups.title")}
      onRefresh={query.refetch}
      footer={groupCount > 0 && !isAtLimit && <Button {...createAction} icon="add" />}
    >
      <QueryContent
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="albums-outline"
            title={t("groups.emptyTitle")}
            message={t("groups.emptyMessage")}
            action={createAction}
          />
        }
      >
        {({ items }) => (
          <>
            <ListCard>
              {items.map((group) => (
                <GroupRow key={group.id} group={group} />
              ))}
            </ListCard>
            {isAtLimit && (
              <GroupLimitBanner hasReadOnlyGroups={items.some((group) => group.readOnly)} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
