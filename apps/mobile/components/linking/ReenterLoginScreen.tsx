import {
  LOCKOUT_WARNING_REJECTION_COUNT,
  type LinkedAccount,
  type LoginIdField,
} from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AccountLoader } from "@/components/accounts/AccountLoader";
import { useInstitution } from "@/components/accounts/useInstitution";
import { Banner, QueryContent, Screen, SubmitButton } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useCacheAccounts } from "@/hooks/useAccounts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLeaveScreen } from "@/hooks/useLeaveScreen";
import { BankLoginFields } from "./BankLoginFields";
import { useBankLoginForm } from "./useBankLoginForm";

export function ReenterLoginScreen() {
  const { t } = useTranslation();
  return (
    <AccountLoader title={t("accounts.actions.reenterLogin")}>
      {(account) => <LoginIdFieldLoader account={account} />}
    </AccountLoader>
  );
}

function LoginIdFieldLoader({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const institutionQuery = useInstitution(account.institutionId);
  const loginIdField = institutionQuery.data?.loginIdField;
  if (loginIdField) return <ReenterLoginForm account={account} loginIdField={loginIdField} />;

  const uploadAction = {
    label: t("accounts.actions.upload"),
    onPress: () => router.replace(`/accounts/${account.id}/upload`),
  };
  return (
    <Screen title={account.displayName}>
      <QueryContent query={institutionQuery}>
        {() => <Banner message={t("linking.errors.login_not_supported")} action={uploadAction} />}
      </QueryContent>
    </Screen>
  );
}

interface ReenterLoginFormProps {
  account: LinkedAccount;
  loginIdField: LoginIdField;
}

function ReenterLoginForm({ account, loginIdField }: ReenterLoginFormProps) {
  const { t } = useTranslation();
  const api = useApi();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const cacheAccounts = useCacheAccounts();
  const { id, rejectionCount } = account;
  const form = useBankLoginForm(loginIdField, async (login) => {
    cacheAccounts([await api.setCredentials({ params: { id }, body: login })]);
    leaveScreen(() => router.replace(`/accounts/${id}/progress`));
  });
  const hasLogin = account.linkMethod === "login";

  return (
    <Screen
      title={t(hasLogin ? "accounts.actions.reenterLogin" : "linking.login.addTitle")}
      footer={
        <SubmitButton
          label={t("linking.login.resubmit")}
          submission={form.submission}
          isDisabled={!isOnline}
        />
      }
    >
      {rejectionCount >= LOCKOUT_WARNING_REJECTION_COUNT ? (
        <Banner
          tone="warning"
          title={t("linking.login.lockoutTitle")}
          message={t("linking.login.lockoutMessage", { count: rejectionCount })}
        />
      ) : (
        hasLogin && <Banner tone="neutral" message={t("linking.login.replaceNote")} />
      )}
      <BankLoginFields form={form} institutionName={account.institutionName} />
    </Screen>
  );
}
