import { formatYen, type LinkedAccount } from "@tsuzuri/shared";
import { Checkbox } from "@/components/ui";

interface AccountCheckboxesProps {
  accounts: LinkedAccount[];
  selectedIds: string[];
  isDisabled?: boolean;
  onChange: (selectedIds: string[]) => void;
}

/** The balance distinguishes two accounts that have the same name. */
function describeAccount({ displayName, institutionName, balance }: LinkedAccount) {
  const details = [];
  if (institutionName !== displayName) details.push(institutionName);
  if (balance !== null) details.push(formatYen(balance));
  return details.join(" · ") || undefined;
}

export function AccountCheckboxes({
  accounts,
  selectedIds,
  isDisabled,
  onChange,
}: AccountCheckboxesProps) {
  function setSelected(accountId: string, isSelected: boolean) {
    const otherIds = selectedIds.filter((id) => id !== accountId);
    onChange(isSelected ? [...otherIds, accountId] : otherIds);
  }

  return accounts.map((account) => (
    <Checkbox
      key={account.id}
      label={account.displayName}
      description={describeAccount(account)}
      isChecked={selectedIds.includes(account.id)}
      isDisabled={isDisabled}
      onChange={(isChecked) => setSelected(account.id, isChecked)}
    />
  ));
}
