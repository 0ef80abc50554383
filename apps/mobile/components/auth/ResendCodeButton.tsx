import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Banner, Button, ErrorBanner } from "@/components/ui";

export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const resend = useMutation({ mutationFn: onResend });
  return (
    <>
      {resend.isSuccess && <Banner tone="success" message={t("auth.code.resent")} />}
      <ErrorBanner error={resend.error} />
      <Button
        label={t("auth.code.resend")}
        variant="text"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}
