import type { LinkedAccount } from "@tsuzuri/shared";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Screen, SkeletonList } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";

interface AccountLoaderProps {
  /** The screen's title until the account is available. */
  title: string;
  children: (account: LinkedAccount) => ReactNode;
}

/** Resolves the route's `id` to an account, or renders a loading, error or not-found screen. */
export function AccountLoader({ title, children }: AccountLoaderProps) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const accountsQuery = useAccounts();
  const account = accountsQuery.data?.items.find((item) => item.id === id);
  if (account) return children(account);

  const notFound = (
    <EmptyState
      icon="help-circle-outline"
      tone="neutral"
      title={t("accounts.missing.title")}
      action={{ label: t("accounts.missing.action"), onPress: () => router.dismissTo("/accounts") }}
    />
  );
  return (
    <Screen title={title}>
      <QueryContent query={accountsQuery}>
        {() => (accountsQuery.isFetching ? <SkeletonList /> : notFound)}
      </QueryContent>
    </Screen>
  );
}
