import { useMutation } from "@tanstack/react-query";
import type { LinkedAccount } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Button, useToast } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useApi } from "@/context/runtime";
import { useCacheAccounts } from "@/hooks/useAccounts";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useErrorText } from "@/hooks/useErrorText";
import { useIsOnline } from "@/hooks/useIsOnline";
import { findProblem, RECOVERY_ACTIONS, type RecoveryAction } from "@/lib/account-status";
import { useSyncAccounts } from "./useSyncAccounts";

interface AccountProblemBannerProps {
  account: LinkedAccount;
  /** Also offers the less likely ways to resolve the problem. */
  hasAlternatives?: boolean;
  navigationMethod?: "push" | "replace";
}

/** Says why an account is not syncing and what to do. Renders nothing for a healthy account. */
export function AccountProblemBanner({
  account,
  hasAlternatives = false,
  navigationMethod = "push",
}: AccountProblemBannerProps) {
  const { t } = useTranslation();
  const api = useApi();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const cacheAccounts = useCacheAccounts();
  const { formatTimestamp } = useDateFormatter();
  const { syncAccounts, isRequesting } = useSyncAccounts();
  const retry = useMutation({
    mutationFn: () => api.retryAccount({ params: { id: account.id } }),
    onSuccess: (queuedAccount) => cacheAccounts([queuedAccount]),
    onError: (error) => showToast(getErrorText(error), "warning"),
  });

  const problem = findProblem(account);
  if (problem === null) return null;

  const handlers: Record<RecoveryAction, () => void> = {
    reenterLogin: () => router[navigationMethod](`/accounts/${account.id}/login`),
    upload: () => router[navigationMethod](`/accounts/${account.id}/upload`),
    retry: () => retry.mutate(),
    sync: () => void syncAccounts([account]),
  };
  const createAction = (name: RecoveryAction) => ({
    label: t(`accounts.actions.${name}`),
    onPress: handlers[name],
    isDisabled: !isOnline || retry.isPending || isRequesting,
  });
  const [mainAction, ...alternatives] = RECOVERY_ACTIONS[problem];
  const message = t(`accounts.problems.${problem}.message`);
  const retryTime = problem === "institution_down" ? account.nextSyncAt : null;

  return (
    <View style={styles.container}>
      <Banner
        tone={problem === "auth_failed" ? "danger" : "warning"}
        title={t(`accounts.problems.${problem}.title`)}
        message={
          retryTime === null
            ? message
            : t("accounts.nextRetry", { message, time: formatTimestamp(retryTime) })
        }
        action={createAction(mainAction)}
      />
      {hasAlternatives &&
        alternatives.map((name) => (
          <Button key={name} variant="secondary" isCompact {...createAction(name)} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
