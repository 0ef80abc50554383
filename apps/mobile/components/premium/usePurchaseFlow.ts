import { useMutation } from "@tanstack/react-query";
import { getEntitlements, PREMIUM_PRODUCT_ID } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useServices } from "@/context/runtime";
import { useErrorText } from "@/hooks/useErrorText";
import { useRegisterPurchase } from "@/hooks/useSubscription";
import { BillingError, type BillingErrorCode } from "@/lib/billing";
import { goBack } from "@/lib/navigation";
import { isTransientFailure } from "@/lib/query-client";
import { useAppSelector } from "@/store";
import { selectUserId } from "@/store/selectors";

type PurchaseAction = "purchase" | "restore";

const BILLING_ERROR_TONES: Record<BillingErrorCode, Tone> = {
  canceled: "neutral",
  pending: "info",
  refused: "danger",
  unavailable: "danger",
};

/** Buys or restores premium, and leaves the screen once the server has granted it. */
export function usePurchaseFlow() {
  const { t } = useTranslation();
  const { billing, clock } = useServices();
  const userId = useAppSelector(selectUserId);
  const registerPurchase = useRegisterPurchase();
  const getErrorText = useErrorText();
  const showToast = useToast();
  const storeName = t(`premium.stores.${billing.store}`);

  const mutation = useMutation({
    async mutationFn(action: PurchaseAction) {
      if (userId === undefined) throw new Error("A purchase requires a session.");
      const status = await (action === "purchase"
        ? billing.purchase(PREMIUM_PRODUCT_ID, userId)
        : billing.restore());
      const subscription = status && (await registerPurchase(status));
      return getEntitlements(subscription, clock.now()).plan;
    },
  });

  function startAction(action: PurchaseAction) {
    mutation.mutate(action, {
      onSuccess(plan) {
        if (plan !== "premium") return;
        showToast(t(`premium.paywall.success.${action}`));
        goBack();
      },
    });
  }

  function describeFailure(): { tone: Tone; message: string } | null {
    const { data: plan, error } = mutation;
    if (plan === "free") {
      return {
        tone: "neutral",
        message: t("premium.paywall.failures.noSubscription", { storeName }),
      };
    }
    if (error instanceof BillingError) {
      const message = t(`premium.paywall.failures.${error.code}`, { storeName });
      return { tone: BILLING_ERROR_TONES[error.code], message };
    }
    if (isTransientFailure(error)) {
      return { tone: "warning", message: t("premium.paywall.failures.unconfirmed") };
    }
    return error && { tone: "danger", message: getErrorText(error) };
  }

  return {
    startAction,
    runningAction: mutation.isPending ? mutation.variables : null,
    failure: describeFailure(),
  };
}
export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;
