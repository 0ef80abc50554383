import { zodResolver } from "@hookform/resolvers/zod";
import { categoryNameSchema, MAX_CATEGORY_NAME_LENGTH } from "@tsuzuri/shared";
import type { PropsWithChildren } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { BottomSheet, FormTextField, SubmitButton } from "@/components/ui";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";

const formSchema = z.object({ name: categoryNameSchema });

interface CategoryNameSheetProps extends PropsWithChildren {
  title: string;
  initialName?: string;
  saveName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function CategoryNameSheet({
  title,
  initialName = "",
  saveName,
  onClose,
  children,
}: CategoryNameSheetProps) {
  const { t } = useTranslation();
  const refreshLedger = useRefreshLedger();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } });
  const submission = useFormSubmit(
    form,
    async ({ name }) => {
      await saveName(name);
      await refreshLedger();
      onClose();
    },
    { category_name_taken: "name" },
  );

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      footer={<SubmitButton label={t("common.save")} submission={submission} />}
    >
      {children}
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t("categories.name")}
        invalidMessage={t("categories.invalidName", { maxLength: MAX_CATEGORY_NAME_LENGTH })}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </BottomSheet>
  );
}
