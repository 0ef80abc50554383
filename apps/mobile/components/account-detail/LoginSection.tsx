import type { LinkedAccount } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { RemoveLoginRow } from "@/components/accounts/RemoveLoginRow";
import { useInstitution } from "@/components/accounts/useInstitution";
import { ListCard, ListRow, Section } from "@/components/ui";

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
