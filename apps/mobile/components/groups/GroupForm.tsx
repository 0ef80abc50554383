import { zodResolver } from "@hookform/resolvers/zod";
import { groupFieldsSchema, MAX_GROUP_NAME_LENGTH, type Group } from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DeleteButton } from "@/components/transactions/DeleteButton";
import { FormTextField, Screen, SubmitButton, useDiscardGuard, useToast } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";
import { GroupMembersField } from "./GroupMembersField";
import { ReadOnlyGroupBanner } from "./ReadOnlyGroupBanner";

/** The server accepts a group without members, since deleting accounts can leave one. */
const formSchema = groupFieldsSchema.refine(
  ({ accountIds, includesCash }) => accountIds.length > 0 || includesCash,
  { path: ["accountIds"] },
);

/** Edits `group`, or creates a group if it is absent. */
export function GroupForm({ group }: { group?: Group }) {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const refreshLedger = useRefreshLedger();
  const { name = "", accountIds = [], includesCash = false, readOnly = false } = group ?? {};
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { name, accountIds, includesCash },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  function closeScreen(toastMessage: string) {
    showToast(toastMessage);
    leaveScreen();
  }

  const submission = useFormSubmit(form, async (body) => {
    if (group) await api.updateGroup({ params: { id: group.id }, body });
    else await api.createGroup({ body });
    await refreshLedger();
    closeScreen(t("groups.saved"));
  });

  return (
    <Screen
      title={t(group ? "groups.edit" : "groups.newTitle")}
      footer={!readOnly && <SubmitButton label={t("common.save")} submission={submission} />}
    >
      {group?.readOnly && <ReadOnlyGroupBanner groupId={group.id} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t("groups.name")}
        placeholder={t("groups.namePlaceholder")}
        invalidMessage={t("categories.invalidName", { maxLength: MAX_GROUP_NAME_LENGTH })}
        readOnly={readOnly}
      />
      <GroupMembersField control={form.control} isDisabled={readOnly} />
      {group && (
        <DeleteButton
          label={t("groups.delete")}
          operationName="deleteGroup"
          id={group.id}
          title={t("groups.deleteTitle", { name })}
          message={t("groups.deleteMessage")}
          onDeleted={() => closeScreen(t("groups.deleted"))}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
