import { zodResolver } from "@hookform/resolvers/zod";
import {
  feedbackKindSchema,
  MAX_FEEDBACK_LENGTH,
  routes,
  type FeedbackFields,
} from "@tsuzuri/shared";
import { router } from "expo-router";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Banner,
  FormTextField,
  LinkBanner,
  Screen,
  SegmentedControl,
  SubmitButton,
  Text,
  useDiscardGuard,
  useToast,
} from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useEntitlements } from "@/hooks/useEntitlements";
import { useFormSubmit } from "@/hooks/useFormSubmit";

function ReplyAddressNote() {
  const { t } = useTranslation();
  const user = useCurrentUser().data;
  if (user === undefined) return null;
  if (!user.emailConfirmed) {
    return (
      <LinkBanner
        icon="mail-unread-outline"
        message={t("support.feedback.confirmEmail")}
        onPress={() => router.navigate("/confirm-email")}
      />
    );
  }
  return (
    <Text variant="caption" color="textMuted">
      {t("support.feedback.replyAddress", { email: user.email })}
    </Text>
  );
}

export function FeedbackScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const hasPrioritySupport = useEntitlements()?.hasPrioritySupport;
  const form = useForm<FeedbackFields>({
    resolver: zodResolver(routes.sendFeedback.body),
    defaultValues: { kind: "feedback", text: "" },
  });
  const [kind, text] = useWatch({ control: form.control, name: ["kind", "text"] });
  const { discardDialog, leaveScreen } = useDiscardGuard(text.trim() !== "");
  const submission = useFormSubmit(form, async (body) => {
    await api.sendFeedback({ body });
    showToast(t("support.feedback.sent"));
    leaveScreen();
  });

  return (
    <Screen
      title={t("support.feedback.title")}
      footer={<SubmitButton label={t("support.feedback.submit")} submission={submission} />}
    >
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label={t("support.feedback.kind")}
            options={feedbackKindSchema.options.map((value) => ({
              value,
              label: t(`support.feedback.kinds.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t("support.feedback.text")}
        placeholder={t(`support.feedback.placeholders.${kind}`)}
        hint={t("support.feedback.textHint")}
        invalidMessage={t("support.feedback.textInvalid", { maxLength: MAX_FEEDBACK_LENGTH })}
        style={styles.text}
      />
      {hasPrioritySupport && (
        <Banner tone="success" icon="flash" message={t("support.feedback.priority")} />
      )}
      <ReplyAddressNote />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 168 } });
