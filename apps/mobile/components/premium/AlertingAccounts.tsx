import type { LinkedAccount } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Banner, QueryContent, SkeletonList } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";
import { isStopped } from "@/lib/account-status";

/** Names the accounts that can alert, so that nobody pays for alerts that will never come. */
export function AlertingAccounts() {
  const { t } = useTranslation();
  const joinNames = (accounts: LinkedAccount[]) =>
    accounts.map(({ displayName }) => displayName).join(t("common.listSeparator"));

  function renderBanners(accounts: LinkedAccount[]) {
    const loginAccounts = accounts.filter(({ linkMethod }) => linkMethod === "login");
    const stoppedAccounts = loginAccounts.filter(isStopped);
    const alertingAccounts = loginAccounts.filter((account) => !isStopped(account));
    return (
      <>
        {alertingAccounts.length > 0 ? (
          <Banner
            tone="success"
            title={t("premium.alerting.title")}
            message={joinNames(alertingAccounts)}
          />
        ) : (
          <Banner
            tone="warning"
            title={t("premium.alerting.noneTitle")}
            message={t("premium.alerting.noneMessage")}
          />
        )}
        {stoppedAccounts.length > 0 && (
          <Banner
            tone="neutral"
            title={t("premium.alerting.stoppedTitle")}
            message={joinNames(stoppedAccounts)}
          />
        )}
      </>
    );
  }

  return (
    <QueryContent query={useAccounts()} skeleton={<SkeletonList rowCount={1} />}>
      {({ items }) => renderBanners(items)}
    </QueryContent>
  );
}
