import { sumAmounts, type InstitutionType, type LinkedAccount } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Amount, ListCard, Section } from "@/components/ui";
import { AccountRow } from "./AccountRow";

interface AccountTypeSectionProps {
  type: InstitutionType;
  accounts: LinkedAccount[];
}

export function AccountTypeSection({ type, accounts }: AccountTypeSectionProps) {
  const { t } = useTranslation();
  if (accounts.length === 0) return null;
  const knownBalances = accounts.flatMap(({ balance }) => balance ?? []);
  const subtotal = sumAmounts(knownBalances);

  return (
    <Section
      title={t(`accounts.types.${type}`)}
      footnote={type === "points" ? t("accounts.pointsRate") : undefined}
      trailing={
        knownBalances.length > 1 && <Amount value={subtotal} variant="label" color="textMuted" />
      }
    >
      <ListCard>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </ListCard>
    </Section>
  );
}
