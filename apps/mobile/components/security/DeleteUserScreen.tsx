import { zodResolver } from "@hookform/resolvers/zod";
import { routes } from "@tsuzuri/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CurrentPasswordField } from "@/components/auth/fields";
import {
  Banner,
  ListCard,
  ListRow,
  Screen,
  Section,
  SubmitButton,
  useToast,
} from "@/components/ui";
import { useApi, useSessionManager } from "@/context/runtime";
import { useFormSubmit } from "@/hooks/useFormSubmit";

export function DeleteUserScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const sessionManager = useSessionManager();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(routes.deleteMe.body),
    defaultValues: { password: "" },
  });
  const submission = useFormSubmit(
    form,
    async (body) => {
      await api.deleteMe({ body });
      await sessionManager.end();
      showToast(t("security.deletion.deleted"));
    },
    { wrong_password: "password" },
  );

  return (
    <Screen
      title={t("security.deletion.title")}
      footer={
        <SubmitButton
          variant="danger"
          label={t("security.deletion.submit")}
          submission={submission}
        />
      }
    >
      <Banner
        tone="warning"
        title={t("security.deletion.billingTitle")}
        message={t("security.deletion.billingMessage")}
      />
      <Section
        title={t("security.deletion.scopeTitle")}
        footnote={t("security.deletion.scopeNote")}
      >
        <ListCard>
          <ListRow icon="key-outline" title={t("security.deletion.logins")} />
          <ListRow icon="receipt-outline" title={t("security.deletion.ledger")} />
          <ListRow icon="person-outline" title={t("security.deletion.profile")} />
        </ListCard>
      </Section>
      <CurrentPasswordField
        control={form.control}
        name="password"
        hint={t("security.deletion.passwordHint")}
      />
    </Screen>
  );
}
