import type { LinkedAccount } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Balance } from "@/components/accounts/Balance";
import { InstitutionIcon } from "@/components/accounts/InstitutionIcon";
import { useLastUpdateText } from "@/components/accounts/useLastUpdateText";
import { useSyncAccounts } from "@/components/accounts/useSyncAccounts";
import { Button, Card, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { findProblem, isSyncing } from "@/lib/account-status";

function UpdateButton({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { syncAccounts, isRequesting } = useSyncAccounts();

  if (account.linkMethod === "file") {
    return (
      <Button
        label={t("uploads.title")}
        icon="document-text-outline"
        isCompact
        onPress={() => router.push(`/accounts/${account.id}/upload`)}
      />
    );
  }
  return (
    <Button
      label={t(isSyncing(account) ? "accounts.syncing" : "accountDetail.sync")}
      icon="sync"
      variant="secondary"
      isCompact
      isLoading={isRequesting || isSyncing(account)}
      isDisabled={!isOnline}
      onPress={() => void syncAccounts([account])}
    />
  );
}

export function AccountSummaryCard({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const { linkMethod, subAccounts } = account;
  // A file's closing balance can be much older than its upload.
  const balanceDate =
    linkMethod === "file" && subAccounts.length === 1 && subAccounts[0]?.balanceDate;

  return (
    <Card testID="account-summary">
      <View style={styles.header}>
        <InstitutionIcon type={account.institutionType} />
        <View style={styles.texts}>
          <Text>{account.institutionName}</Text>
          <Text variant="small" color="textMuted">
            {useLastUpdateText(account)}
          </Text>
        </View>
      </View>
      <View>
        <Balance value={account.balance} isHeadline />
        {balanceDate && (
          <Text variant="small" color="textMuted">
            {t("accountDetail.balanceDate", { date: formatShortDate(balanceDate) })}
          </Text>
        )}
      </View>
      {!account.readOnly && findProblem(account) === null && <UpdateButton account={account} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
