import type { LinkedAccount } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AccountLoader } from "@/components/accounts/AccountLoader";
import { AccountProblemBanner } from "@/components/accounts/AccountProblemBanner";
import { AccountTransactionsSection } from "@/components/accounts/AccountTransactionsSection";
import { Balance } from "@/components/accounts/Balance";
import { useAddAccount } from "@/components/accounts/useAddAccount";
import { Button, IconCircle, Screen, Text } from "@/components/ui";
import { OmissionBanners } from "@/components/uploads/OmissionBanners";
import { spacing } from "@/constants/theme";
import { isSyncing } from "@/lib/account-status";
import { goBack } from "@/lib/navigation";
import { LinkSteps } from "./LinkSteps";

export function LinkProgressScreen() {
  const { t } = useTranslation();
  return (
    <AccountLoader title={t("linking.progress.title")}>
      {(account) =>
        account.syncState === "ok" ? (
          <CompletedLink account={account} />
        ) : (
          <IncompleteLink account={account} />
        )
      }
    </AccountLoader>
  );
}

function IncompleteLink({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const isWorking = isSyncing(account);
  return (
    <Screen
      title={t("linking.progress.title")}
      footer={<Button label={t("common.close")} variant="secondary" onPress={goBack} />}
    >
      <View style={styles.summary}>
        <IconCircle
          name={isWorking ? "link" : "unlink"}
          tone={isWorking ? "info" : "neutral"}
          size={56}
        />
        {isWorking && <Text variant="heading">{t("linking.progress.working")}</Text>}
        <Text color="textMuted" align="center">
          {account.displayName}
        </Text>
      </View>
      {isWorking && <LinkSteps syncState={account.syncState} />}
      <AccountProblemBanner account={account} hasAlternatives navigationMethod="replace" />
    </Screen>
  );
}

function CompletedLink({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const addAccount = useAddAccount("replace");
  return (
    <Screen
      title={t("linking.progress.title")}
      footer={
        <>
          <Button label={t("common.done")} onPress={goBack} />
          <Button
            label={t("linking.progress.addAnother")}
            variant="text"
            isCompact
            {...addAccount}
          />
        </>
      }
    >
      <View aria-live="polite" style={styles.summary}>
        <IconCircle name="checkmark" tone="success" size={56} />
        <Text variant="heading">{t("linking.progress.success")}</Text>
        <Text color="textMuted" align="center">
          {account.displayName}
        </Text>
        <Balance value={account.balance} isHeadline />
      </View>
      <OmissionBanners omissions={account.omissions} />
      <AccountTransactionsSection accountId={account.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.sm },
});
