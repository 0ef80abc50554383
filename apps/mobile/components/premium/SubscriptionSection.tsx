import { getPlanStatus, toLedgerDate, type Subscription } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Icon, ListCard, ListRow, QueryContent, Section, SkeletonList } from "@/components/ui";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useSubscription } from "@/hooks/useSubscription";
import { useNow } from "@/hooks/useToday";
import { openPaywall } from "@/lib/paywall";
import { GraceNotice } from "./GraceNotice";
import { useManageAction } from "./useManageAction";

function ManageRow({ store }: Pick<Subscription, "store">) {
  const { t } = useTranslation();
  const openManagementPage = useManageAction();
  const storeName = t(`premium.stores.${store}`);
  return (
    <ListRow
      icon="card-outline"
      title={t("premium.settings.manage")}
      subtitle={t(`premium.settings.${openManagementPage ? "manageHere" : "manageElsewhere"}`, {
        storeName,
      })}
      accessory={openManagementPage && <Icon name="open-outline" size={16} />}
      onPress={openManagementPage}
    />
  );
}

function SubscriptionCard({ subscription }: { subscription: Subscription | null }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const status = getPlanStatus(subscription, useNow());
  const isPremium = subscription !== null && (status === "active" || status === "grace");
  const statusKey = status === "active" && !subscription?.autoRenew ? "ending" : status;
  const date = subscription && formatDate(toLedgerDate(new Date(subscription.expiresAt)));

  return (
    <ListCard>
      <ListRow
        icon={isPremium ? "star" : "star-outline"}
        title={t(`premium.plans.${isPremium ? "premium" : "free"}`)}
        subtitle={t(`premium.settings.statuses.${statusKey}`, { date })}
      />
      {isPremium ? (
        <ManageRow store={subscription.store} />
      ) : (
        <ListRow
          icon="lock-open-outline"
          title={t("premium.seePremium")}
          titleColor="primary"
          subtitle={t("premium.settings.subscribeOrRestore")}
          onPress={() => openPaywall("push")}
        />
      )}
    </ListCard>
  );
}

export function SubscriptionSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("premium.settings.title")}>
      <GraceNotice />
      <QueryContent query={useSubscription()} skeleton={<SkeletonList rowCount={2} />}>
        {(subscription) => <SubscriptionCard subscription={subscription} />}
      </QueryContent>
    </Section>
  );
}
