import type { LinkedAccount } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, ListRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { findProblem, isSyncing } from "@/lib/account-status";
import { AccountProblemBanner } from "./AccountProblemBanner";
import { Balance } from "./Balance";
import { InstitutionIcon } from "./InstitutionIcon";
import { useLastUpdateText } from "./useLastUpdateText";

export function AccountRow({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  return (
    <View testID="account-row">
      <ListRow
        title={account.displayName}
        subtitle={useLastUpdateText(account)}
        leading={<InstitutionIcon type={account.institutionType} />}
        trailing={<Balance value={account.balance} />}
        onPress={() => router.push(`/accounts/${account.id}`)}
      >
        {isSyncing(account) && <Badge tone="info" icon="sync" label={t("accounts.syncing")} />}
        {account.readOnly && <Badge icon="lock-closed" label={t("common.readOnly")} />}
      </ListRow>
      {findProblem(account) !== null && (
        <View style={styles.problem}>
          <AccountProblemBanner account={account} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
