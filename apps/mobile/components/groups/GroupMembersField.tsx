import type { GroupFields } from "@tsuzuri/shared";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AccountCheckboxes } from "@/components/accounts/AccountCheckboxes";
import { Card, Checkbox, Field, QueryContent } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAccounts } from "@/hooks/useAccounts";

interface GroupMembersFieldProps {
  control: Control<GroupFields>;
  isDisabled: boolean;
}

export function GroupMembersField({ control, isDisabled }: GroupMembersFieldProps) {
  const { t } = useTranslation();
  const accountsQuery = useAccounts();
  const { field: accountIds, fieldState } = useController({ control, name: "accountIds" });
  const { field: includesCash } = useController({
    control,
    name: "includesCash",
    rules: { deps: "accountIds" },
  });

  return (
    <Field label={t("groups.members")} error={fieldState.error && t("groups.membersRequired")}>
      <QueryContent query={accountsQuery}>
        {({ items }) => (
          <Card style={styles.card}>
            <AccountCheckboxes
              accounts={items}
              selectedIds={accountIds.value}
              isDisabled={isDisabled}
              onChange={accountIds.onChange}
            />
            <Checkbox
              label={t("groups.cash")}
              description={t("groups.cashHint")}
              isChecked={includesCash.value}
              isDisabled={isDisabled}
              onChange={includesCash.onChange}
            />
          </Card>
        )}
      </QueryContent>
    </Field>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xs } });
