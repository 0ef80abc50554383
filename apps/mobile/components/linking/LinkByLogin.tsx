import { RequestFailure } from "@tsuzuri/api-client";
import type { BankLogin, Institution, LinkedAccount, LoginIdField } from "@tsuzuri/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Screen, SelectField, SubmitButton } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useCacheAccounts } from "@/hooks/useAccounts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLeaveScreen } from "@/hooks/useLeaveScreen";
import { findProblem } from "@/lib/account-status";
import { BankLoginFields } from "./BankLoginFields";
import { exitAddAccount } from "./navigation";
import { useBankLoginForm } from "./useBankLoginForm";

interface LinkByLoginProps {
  institution: Institution;
  loginIdField: LoginIdField;
  /** The user's file accounts at this institution, any of which can take the login. */
  fileAccounts: LinkedAccount[];
  methodSelector: ReactNode;
}

export function LinkByLogin({
  institution,
  loginIdField,
  fileAccounts,
  methodSelector,
}: LinkByLoginProps) {
  const { t } = useTranslation();
  const api = useApi();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const cacheAccounts = useCacheAccounts();
  const [fileAccountId, setFileAccountId] = useState(fileAccounts[0]?.id ?? null);
  /** The account that already has the typed login ID. */
  const [duplicate, setDuplicate] = useState<LinkedAccount | null>(null);
  const isReplacingLogin = duplicate !== null && findProblem(duplicate) !== null;

  async function saveLogin(login: BankLogin) {
    const id = isReplacingLogin ? duplicate.id : fileAccountId;
    try {
      const account = await (id === null
        ? api.createAccount({ body: { institutionId: institution.id, ...login } })
        : api.setCredentials({ params: { id }, body: login }));
      cacheAccounts([account]);
      leaveScreen(() => exitAddAccount(`/accounts/${account.id}/progress`));
    } catch (error) {
      if (!(error instanceof RequestFailure && error.code === "login_already_linked")) throw error;
      setDuplicate(await api.getAccount({ params: { id: String(error.details.accountId) } }));
    }
  }

  const form = useBankLoginForm(loginIdField, saveLogin);
  const footer = (
    <>
      {duplicate && (
        <Banner
          tone="warning"
          title={t("linking.duplicate.title")}
          message={t(isReplacingLogin ? "linking.duplicate.broken" : "linking.duplicate.healthy", {
            name: duplicate.displayName,
          })}
        />
      )}
      {duplicate && !isReplacingLogin ? (
        <Button
          label={t("linking.duplicate.open")}
          onPress={() => exitAddAccount(`/accounts/${duplicate.id}`)}
        />
      ) : (
        <SubmitButton
          label={t(isReplacingLogin ? "linking.duplicate.replaceLogin" : "linking.login.submit")}
          submission={form.submission}
          isDisabled={!isOnline}
        />
      )}
    </>
  );

  return (
    <Screen title={institution.name} footer={footer}>
      {methodSelector}
      {fileAccounts.length > 0 && (
        <SelectField
          label={t("linking.target.label")}
          hint={t("linking.target.hint")}
          options={[
            ...fileAccounts.map(({ id, displayName }) => ({
              value: id,
              label: t("linking.target.fileAccount", { name: displayName }),
            })),
            { value: null, label: t("linking.target.newAccount") },
          ]}
          value={fileAccountId}
          onChange={setFileAccountId}
        />
      )}
      <BankLoginFields
        form={form}
        institutionName={institution.name}
        onLoginIdChange={() => setDuplicate(null)}
      />
    </Screen>
  );
}
