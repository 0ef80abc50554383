import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AccountLoader } from "@/components/accounts/AccountLoader";
import { AccountProblemBanner } from "@/components/accounts/AccountProblemBanner";
import { AccountTransactionsSection } from "@/components/accounts/AccountTransactionsSection";
import { useSyncAccounts } from "@/components/accounts/useSyncAccounts";
import { Banner, Screen } from "@/components/ui";
import { OmissionBanners } from "@/components/uploads/OmissionBanners";
import { AccountSummaryCard } from "./AccountSummaryCard";
import { BalanceHistorySection } from "./BalanceHistorySection";
import { DeleteLinkButton } from "./DeleteLinkButton";
import { LoginSection } from "./LoginSection";
import { ManageSection } from "./ManageSection";
import { SubAccountsSection } from "./SubAccountsSection";

export function AccountDetailScreen() {
  const { t } = useTranslation();
  const { syncAccounts } = useSyncAccounts();
  return (
    <AccountLoader title={t("accountDetail.title")}>
      {(account) => (
        <Screen title={account.displayName} onRefresh={() => syncAccounts([account])}>
          <AccountSummaryCard account={account} />
          {account.readOnly && (
            <Banner
              tone="neutral"
              icon="lock-closed"
              message={t("accounts.errors.account_read_only")}
              action={{
                label: t("premium.activeAccounts.title"),
                onPress: () => router.navigate("/accounts/active"),
              }}
            />
          )}
          <AccountProblemBanner account={account} hasAlternatives />
          <OmissionBanners omissions={account.omissions} />
          <SubAccountsSection account={account} />
          {account.balance !== null && <BalanceHistorySection accountId={account.id} />}
          <AccountTransactionsSection accountId={account.id} />
          {!account.readOnly && <ManageSection account={account} />}
          <LoginSection account={account} />
          <DeleteLinkButton account={account} />
        </Screen>
      )}
    </AccountLoader>
  );
}
