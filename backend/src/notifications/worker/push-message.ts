import { composeTransactionPush, groupDigits, type PushText } from "@tsuzuri/shared";
import type { DeliveryContext, NoticeContent } from "./delivery-context";
import type { PushMessage } from "./push-gateway";

const WORDING = {
  ja: {
    formatSummaryTitle: (rowCount: string) => `${rowCount}件の入出金がありました`,
    stoppedTitle: "口座の更新が止まっています",
    formatStoppedBody: (accountName: string) =>
      `${accountName}の入出金をお知らせできません。タップして確認してください。`,
    test: { title: "テスト通知", body: "入出金があると、このようにお知らせします。" },
  },
  en: {
    formatSummaryTitle: (rowCount: string) => `${rowCount} new transactions`,
    stoppedTitle: "An account has stopped syncing",
    formatStoppedBody: (accountName: string) =>
      `We cannot check ${accountName} for new transactions. Tap to fix it.`,
    test: { title: "Test notification", body: "This is how we will tell you when money moves." },
  },
};

function composeText({ user, settings }: DeliveryContext, content: NoticeContent): PushText {
  const { language } = user;
  const wording = WORDING[language];
  switch (content.kind) {
    case "transaction":
      return composeTransactionPush(content.transaction, {
        language,
        showDetails: settings.showDetails,
      });
    case "summary":
      return {
        title: wording.formatSummaryTitle(groupDigits(content.rowCount)),
        body: content.accountName,
      };
    case "link_stopped":
      return { title: wording.stoppedTitle, body: wording.formatStoppedBody(content.accountName) };
    case "test":
      return wording.test;
  }
}

export function composePushMessage(context: DeliveryContext, content: NoticeContent): PushMessage {
  const { notice, delivery } = context;
  return {
    ...composeText(context, content),
    collapseId: notice.id,
    channelId: notice.kind === "link_stopped" ? "account-status" : "transactions",
    data: {
      noticeId: notice.id,
      accountId: notice.accountId ?? undefined,
      transactionId: notice.transactionId ?? undefined,
    },
    expiresAt: delivery.expiresAt,
  };
}
