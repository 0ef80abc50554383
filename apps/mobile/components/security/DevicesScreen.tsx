import { useMutation, useQuery } from "@tanstack/react-query";
import { toLedgerDate, type DeviceSession } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import {
  Badge,
  Button,
  ErrorBanner,
  IconCircle,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  SkeletonList,
  Text,
  useToast,
} from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { createGeneralKey } from "@/lib/query-keys";

const ALL_OTHER_SESSIONS = "all_others";

export function DevicesScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const { formatShortDate } = useDateFormatter();
  const sessionsQuery = useQuery({
    queryKey: createGeneralKey("listSessions"),
    queryFn: () => api.listSessions(),
    staleTime: 0,
  });
  const hasOtherSessions = sessionsQuery.data?.items.some((session) => !session.isCurrent);
  const signOut = useMutation({
    mutationFn: (id: string) =>
      id === ALL_OTHER_SESSIONS ? api.endOtherSessions() : api.endSession({ params: { id } }),
    onSuccess: async () => {
      await sessionsQuery.refetch();
      showToast(t("security.devices.signedOut"));
    },
  });
  const isSigningOut = (id: string) => signOut.isPending && signOut.variables === id;

  function renderSession({ id, deviceName, lastUsedAt, isCurrent }: DeviceSession) {
    const name = deviceName ?? t("security.devices.unnamed");
    return (
      <ListRow
        key={id}
        testID="device-row"
        leading={<IconCircle name="phone-portrait-outline" tone={isCurrent ? "info" : "neutral"} />}
        title={name}
        subtitle={
          isCurrent
            ? undefined
            : t("security.devices.lastUsed", {
                date: formatShortDate(toLedgerDate(new Date(lastUsedAt))),
              })
        }
        trailing={
          !isCurrent && (
            <Button
              isCompact
              variant="dangerText"
              label={t("settings.signOut.action")}
              accessibilityLabel={t("security.devices.signOutOne", { name })}
              isLoading={isSigningOut(id)}
              onPress={() => signOut.mutate(id)}
            />
          )
        }
      >
        {isCurrent && <Badge tone="info" label={t("security.devices.current")} />}
      </ListRow>
    );
  }

  return (
    <Screen
      title={t("security.devices.title")}
      footer={
        hasOtherSessions && (
          <>
            <ErrorBanner error={signOut.error} />
            <Button
              variant="danger"
              label={t("security.devices.signOutOthers")}
              isLoading={isSigningOut(ALL_OTHER_SESSIONS)}
              onPress={() => signOut.mutate(ALL_OTHER_SESSIONS)}
            />
          </>
        )
      }
    >
      <QueryContent query={sessionsQuery} skeleton={<SkeletonList rowCount={2} />}>
        {({ items }) => <ListCard>{items.map(renderSession)}</ListCard>}
      </QueryContent>
      <Text variant="caption" color="textMuted">
        {t("security.devices.advice")}
      </Text>
    </Screen>
  );
}
