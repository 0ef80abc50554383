import type { LinkedAccount } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/ui";

interface SubAccountFieldProps {
  account: LinkedAccount;
  value: string | undefined;
  onChange: (subAccountId: string) => void;
  isDisabled?: boolean;
}

/** Renders nothing unless the account has several sub-accounts. */
export function SubAccountField({ account, ...fieldProps }: SubAccountFieldProps) {
  const { t } = useTranslation();
  const { displayName, subAccounts } = account;
  if (subAccounts.length < 2) return null;
  return (
    <SelectField
      label={t("uploads.subAccount")}
      options={subAccounts.map(({ id, name }) => ({ value: id, label: name ?? displayName }))}
      {...fieldProps}
    />
  );
}
