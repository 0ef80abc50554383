import { type LinkedAccount } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "@/components/ui";
import { BalanceEntrySheet } from "@/components/uploads/BalanceEntrySheet";
import { needsTypedBalance } from "@/lib/account-status";
import { RenameSheet } from "./RenameSheet";

export function ManageSection({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const [openForm, setOpenForm] = useState<"name" | "balance" | null>(null);
  const closeForm = () => setOpenForm(null);

  return (
    <Section title={t("accountDetail.manage")}>
      <ListCard>
        <ListRow
          icon="pencil-outline"
          title={t("accountDetail.rename.title")}
          onPress={() => setOpenForm("name")}
        />
        <ListRow
          icon="document-text-outline"
          title={t(account.linkMethod === "file" ? "uploads.history.title" : "uploads.title")}
          onPress={() => router.push(`/accounts/${account.id}/upload`)}
        />
        {needsTypedBalance(account) && (
          <ListRow
            icon="calculator-outline"
            title={t("uploads.balance.title")}
            onPress={() => setOpenForm("balance")}
          />
        )}
      </ListCard>
      {openForm === "name" && <RenameSheet account={account} onClose={closeForm} />}
      {openForm === "balance" && <BalanceEntrySheet account={account} onClose={closeForm} />}
    </Section>
  );
}
