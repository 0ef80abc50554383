import type { LinkedAccount } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Balance } from "@/components/accounts/Balance";
import { ListCard, ListRow, Section } from "@/components/ui";
import { useDateFormatter } from "@/hooks/useDateFormatter";

export function SubAccountsSection({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  if (account.subAccounts.length < 2) return null;

  return (
    <Section title={t("accountDetail.subAccounts")}>
      <ListCard>
        {account.subAccounts.map(({ id, name, balance, balanceDate }) => (
          <ListRow
            key={id}
            testID="sub-account-row"
            title={name ?? account.displayName}
            subtitle={
              balanceDate === null
                ? undefined
                : t("accountDetail.balanceDate", { date: formatShortDate(balanceDate) })
            }
            trailing={<Balance value={balance} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
