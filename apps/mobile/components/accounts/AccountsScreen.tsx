import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TabScreen } from "@/components/navigation/TabScreen";
import { ReadOnlyAccountsBanner } from "@/components/premium/ReadOnlyAccountsBanner";
import { Button, QueryContent, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAccounts } from "@/hooks/useAccounts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { AccountTotalsCard } from "./AccountTotalsCard";
import { AccountTypeSection } from "./AccountTypeSection";
import { FirstAccountPrompt } from "./FirstAccountPrompt";
import { INSTITUTION_TYPES } from "./institution-types";
import { useAddAccount } from "./useAddAccount";
import { useSyncAccounts } from "./useSyncAccounts";

export function AccountsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const accountsQuery = useAccounts();
  const addAction = { label: t("accounts.add"), ...useAddAccount() };
  const { syncAccounts, isRequesting } = useSyncAccounts();
  const syncAllAccounts = () => syncAccounts(accountsQuery.data?.items ?? []);

  return (
    <TabScreen title={t("common.tabs.accounts")} onRefresh={syncAllAccounts}>
      <ReadOnlyAccountsBanner />
      <QueryContent
        query={accountsQuery}
        isEmpty={({ items }) => items.length === 0}
        empty={<FirstAccountPrompt />}
      >
        {({ items, totals }) => (
          <>
            <AccountTotalsCard totals={totals}>
              <View style={styles.actions}>
                {items.some(({ linkMethod }) => linkMethod === "login") && (
                  <Button
                    label={t("accounts.syncAll")}
                    icon="sync"
                    variant="secondary"
                    isCompact
                    isLoading={isRequesting}
                    isDisabled={!isOnline}
                    onPress={() => void syncAllAccounts()}
                    style={styles.action}
                  />
                )}
                <Button {...addAction} icon="add" isCompact style={styles.action} />
              </View>
              {!isOnline && (
                <Text variant="small" color="textMuted">
                  {t("common.connection.required")}
                </Text>
              )}
            </AccountTotalsCard>
            {INSTITUTION_TYPES.map((type) => (
              <AccountTypeSection
                key={type}
                type={type}
                accounts={items.filter(({ institutionType }) => institutionType === type)}
              />
            ))}
          </>
        )}
      </QueryContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "45%" },
});
