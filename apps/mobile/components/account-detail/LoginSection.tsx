import type { LinkedAccount } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccountUpdate } from "@/components/accounts/useAccountUpdate";
import { useInstitution } from "@/components/accounts/useInstitution";
import { ConfirmDialog, ListCard, ListRow, Section } from "@/components/ui";
import { useApi } from "@/context/runtime";

function RemoveLoginRow({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAccountUpdate({
    sendUpdate: () => api.removeCredentials({ params: { id: accountId } }),
    successMessage: t("accountDetail.removeLogin.done"),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow
        icon="unlink-outline"
        title={t("accountDetail.removeLogin.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("accountDetail.removeLogin.title")}
        message={t("accountDetail.removeLogin.message")}
        confirmLabel={t("accountDetail.removeLogin.confirm")}
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function LoginSection({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const acceptsLogin = useInstitution(account.institutionId).data?.linkMethods.includes("login");
  const hasLogin = account.linkMethod === "login";
  if (!hasLogin && !acceptsLogin) return null;

  return (
    <Section
      title={t("accountDetail.login.title")}
      footnote={hasLogin ? t("accountDetail.login.footnote") : undefined}
    >
      <ListCard>
        {!account.readOnly && (
          <ListRow
            icon="key-outline"
            title={t(hasLogin ? "accounts.actions.reenterLogin" : "linking.login.addTitle")}
            subtitle={hasLogin ? undefined : t("accountDetail.login.addHint")}
            onPress={() => router.push(`/accounts/${account.id}/login`)}
          />
        )}
        <ListRow
          icon="time-outline"
          title={t("accountDetail.loginUses.title")}
          onPress={() => router.push(`/accounts/${account.id}/login-activity`)}
        />
        {hasLogin && <RemoveLoginRow accountId={account.id} />}
      </ListCard>
    </Section>
  );
}
