import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import {
  parseTypedYen,
  typedBalanceSchema,
  type LinkedAccount,
  type SubAccount,
} from "@tsuzuri/shared";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  BottomSheet,
  Button,
  ErrorBanner,
  FormTextField,
  SegmentedControl,
  useToast,
} from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useCacheAccounts } from "@/hooks/useAccounts";

/** The sign is a separate control because a digit keypad has no minus key. */
const balanceKindSchema = z.enum(["asset", "debt"]);
const balanceFormSchema = z.object({
  kind: balanceKindSchema,
  amount: z.string().transform(parseTypedYen).pipe(typedBalanceSchema),
});

interface BalanceEntrySheetProps {
  account: LinkedAccount;
  /** Undefined for an account that has no sub-account yet. */
  subAccount: SubAccount | undefined;
  onClose: () => void;
}

function isLikelyDebt(account: LinkedAccount, subAccount: SubAccount | undefined): boolean {
  if (!subAccount) return account.institutionType === "credit_card";
  if (subAccount.balance) return subAccount.balance < 0;
  return subAccount.kind === "card" || subAccount.kind === "loan";
}

export function BalanceEntrySheet({ account, subAccount, onClose }: BalanceEntrySheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const cacheAccounts = useCacheAccounts();
  const defaultKind = balanceKindSchema.enum[isLikelyDebt(account, subAccount) ? "debt" : "asset"];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(balanceFormSchema),
    defaultValues: { kind: defaultKind, amount: "" },
  });
  const { value: kind, onChange: setKind } = useController({ control, name: "kind" }).field;
  const update = useMutation({
    mutationFn: (balance: number) =>
      api.setBalance({
        params: { id: account.id },
        body: { balance, subAccountId: subAccount?.id },
      }),
    onSuccess: (updatedAccount) => {
      cacheAccounts([updatedAccount]);
      showToast(t("uploads.balance.saved"));
      onClose();
    },
  });
  const saveBalance = handleSubmit(({ amount }) =>
    update.mutate(kind === "debt" ? -Math.abs(amount) : amount),
  );

  return (
    <BottomSheet
      isVisible
      title={t("uploads.balance.title")}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button
            label={t("uploads.balance.save")}
            isLoading={update.isPending}
            onPress={() => void saveBalance()}
          />
        </>
      }
    >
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
        control={control}
        name="amount"
        label={t(`uploads.balance.${kind}Label`)}
        hint={subAccount?.name ?? account.displayName}
        invalidMessage={t("uploads.balance.invalid")}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => void saveBalance()}
      />
    </BottomSheet>
  );
}
