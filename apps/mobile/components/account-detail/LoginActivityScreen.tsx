import { useInfiniteQuery } from "@tanstack/react-query";
import type { LinkedAccount, LoginUse } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AccountLoader } from "@/components/accounts/AccountLoader";
import {
  Badge,
  EmptyState,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ShowMoreButton,
  Text,
} from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useApi } from "@/context/runtime";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { createLedgerKey } from "@/lib/query-keys";

const OUTCOME_TONES: Record<LoginUse["outcome"], Tone> = {
  syncing: "info",
  ok: "success",
  auth_failed: "danger",
  institution_down: "warning",
  needs_action: "warning",
  interrupted: "neutral",
};

export function LoginActivityScreen() {
  const { t } = useTranslation();
  return (
    <AccountLoader title={t("accountDetail.loginUses.title")}>
      {(account) => <LoginActivity account={account} />}
    </AccountLoader>
  );
}

function LoginActivity({ account: { id, displayName } }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const api = useApi();
  const usesQuery = useInfiniteQuery({
    queryKey: createLedgerKey("listLoginUses", id),
    queryFn: ({ pageParam }) => api.listLoginUses({ params: { id }, query: { cursor: pageParam } }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // A failed sync adds an entry without refreshing the ledger.
    staleTime: 0,
  });

  return (
    <Screen title={t("accountDetail.loginUses.title")} onRefresh={usesQuery.refetch}>
      <Text variant="caption" color="textMuted">
        {t("accountDetail.loginUses.intro", { name: displayName })}
      </Text>
      <QueryContent
        query={usesQuery}
        isEmpty={(loginUses) => loginUses.length === 0}
        empty={
          <EmptyState
            icon="time-outline"
            tone="neutral"
            title={t("accountDetail.loginUses.empty")}
          />
        }
      >
        {(loginUses) => (
          <ListCard>
            {loginUses.map((loginUse) => (
              <LoginUseRow key={loginUse.id} loginUse={loginUse} />
            ))}
          </ListCard>
        )}
      </QueryContent>
      <ShowMoreButton query={usesQuery} />
    </Screen>
  );
}

function LoginUseRow({ loginUse }: { loginUse: LoginUse }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const { usedAt, trigger, outcome, needsActionReason } = loginUse;
  return (
    <ListRow
      testID="login-use-row"
      title={formatTimestamp(usedAt)}
      subtitle={t(`accountDetail.loginUses.triggers.${trigger}`)}
      trailing={
        <View>
          <Badge
            tone={OUTCOME_TONES[outcome]}
            label={t(`accountDetail.loginUses.outcomes.${outcome}`)}
          />
        </View>
      }
    >
      {needsActionReason !== null && (
        <Text variant="small" color="warning">
          {t(`accounts.problems.${needsActionReason}.title`)}
        </Text>
      )}
    </ListRow>
  );
}
