import { FREE_LINK_LIMIT as limit } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AccountCheckboxes } from "@/components/accounts/AccountCheckboxes";
import { Button, Card, ErrorBanner, QueryContent, Screen, Text, useToast } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAccounts } from "@/hooks/useAccounts";
import { useLedgerMutation } from "@/hooks/useLedgerMutation";
import { usePremiumUnlock } from "@/hooks/usePremiumUnlock";
import { goBack } from "@/lib/navigation";

/** Lets a user with more links than the free plan allows choose the ones that keep syncing. */
export function ActiveAccountsScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const unlockPremium = usePremiumUnlock();
  const accountsQuery = useAccounts();
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const saveChoice = useLedgerMutation((api, accountIds: string[]) =>
    api.chooseActiveAccounts({ body: { accountIds } }),
  );

  const activeAccounts = accountsQuery.data?.items.filter(({ readOnly }) => !readOnly) ?? [];
  const selectedIds = editedIds ?? activeAccounts.map(({ id }) => id);

  function handleSaved() {
    showToast(t("premium.activeAccounts.saved"));
    goBack();
  }

  const footer = (
    <>
      <ErrorBanner error={saveChoice.error} />
      <Text
        aria-live="polite"
        variant="label"
        align="center"
        color={selectedIds.length > limit ? "danger" : "textMuted"}
      >
        {t("premium.activeAccounts.selection", { selectedCount: selectedIds.length, limit })}
      </Text>
      <Button
        label={t("common.save")}
        isLoading={saveChoice.isPending}
        isDisabled={selectedIds.length !== limit}
        onPress={() => saveChoice.mutate(selectedIds, { onSuccess: handleSaved })}
      />
    </>
  );

  return (
    <Screen title={t("premium.activeAccounts.title")} footer={footer}>
      <Text variant="caption" color="textMuted">
        {t("premium.activeAccounts.explanation", { limit })}
      </Text>
      <QueryContent query={accountsQuery}>
        {({ items }) => (
          <Card style={styles.list}>
            <AccountCheckboxes accounts={items} selectedIds={selectedIds} onChange={setEditedIds} />
          </Card>
        )}
      </QueryContent>
      <Button
        label={t("premium.activeAccounts.keepAll")}
        variant="secondary"
        onPress={() => unlockPremium("links", goBack)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: 0, paddingVertical: spacing.sm } });
