import { zodResolver } from "@hookform/resolvers/zod";
import {
  parseTypedYen,
  typedBalanceSchema,
  type LinkedAccount,
  type SubAccount,
} from "@tsuzuri/shared";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAccountUpdate } from "@/components/accounts/useAccountUpdate";
import { BottomSheet, FormTextField, SegmentedControl, SubmitButton } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { SubAccountField } from "./SubAccountField";

/** The sign is a separate control because a digit keypad has no minus key. */
const balanceKindSchema = z.enum(["asset", "debt"]);
const balanceFormSchema = z.object({
  kind: balanceKindSchema,
  amount: z.string().transform(parseTypedYen).pipe(typedBalanceSchema),
});

interface BalanceEntrySheetProps {
  account: LinkedAccount;
  initialSubAccount?: SubAccount;
  onClose: () => void;
}

function guessBalanceKind(account: LinkedAccount, subAccountId: string | undefined) {
  const subAccount = account.subAccounts.find(({ id }) => id === subAccountId);
  const isDebt = subAccount?.balance
    ? subAccount.balance < 0
    : account.institutionType === "credit_card" || subAccount?.kind === "loan";
  return isDebt ? balanceKindSchema.enum.debt : balanceKindSchema.enum.asset;
}

export function BalanceEntrySheet({
  account,
  initialSubAccount = account.subAccounts[0],
  onClose,
}: BalanceEntrySheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const [subAccountId, setSubAccountId] = useState(initialSubAccount?.id);
  const form = useForm({
    resolver: zodResolver(balanceFormSchema),
    defaultValues: { kind: guessBalanceKind(account, subAccountId), amount: "" },
  });
  const { value: kind, onChange: setKind } = useController({
    control: form.control,
    name: "kind",
  }).field;
  const update = useAccountUpdate({
    sendUpdate: (balance: number) =>
      api.setBalance({ params: { id: account.id }, body: { balance, subAccountId } }),
    successMessage: t("uploads.balance.saved"),
    onSuccess: onClose,
  });
  const submission = useFormSubmit(form, ({ amount }) =>
    update.mutateAsync(kind === "debt" ? -Math.abs(amount) : amount),
  );

  return (
    <BottomSheet
      isVisible
      title={t("uploads.balance.title")}
      onClose={onClose}
      hasUnsavedInput={form.formState.dirtyFields.amount}
      footer={<SubmitButton label={t("uploads.balance.save")} submission={submission} />}
    >
      <SubAccountField
        account={account}
        value={subAccountId}
        onChange={(id) => {
          setSubAccountId(id);
          setKind(guessBalanceKind(account, id));
        }}
      />
      <SegmentedControl
        label={t("uploads.balance.kind")}
        options={balanceKindSchema.options.map((value) => ({
          value,
          label: t(`uploads.balance.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label={t(`uploads.balance.${kind}Label`)}
        invalidMessage={t("uploads.balance.invalid")}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submission.submitForm}
      />
    </BottomSheet>
  );
}
