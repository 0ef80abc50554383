import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button, useToast } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useErrorToast } from "@/hooks/useErrorToast";

export function SendTestButton({ medium }: { medium: "push" | "mail" }) {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutate: sendTest, isPending } = useMutation({
    mutationFn: () => api.sendTestNotice({ body: { medium } }),
    onSuccess: () => showToast(t("notifications.testSent")),
    onError: showError,
  });
  return (
    <Button
      variant="text"
      icon="paper-plane-outline"
      label={t(`notifications.${medium}.sendTest`)}
      isLoading={isPending}
      onPress={sendTest}
    />
  );
}
