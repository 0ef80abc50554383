/** Alert mail holds no link, so that users can take any link in a look-alike for phishing. */
import {
  composeLargeMoveSubject,
  formatSignedYen,
  type AnnouncedTransaction,
  type Language,
} from "@tsuzuri/shared";
import { escapeUTF8 as escapeHtml } from "entities";
import type { MailMessage } from "../../common/mail";
import type { DeliveryContext, NoticeContent } from "./delivery-context";

const WORDING = {
  ja: {
    dateFormat: new Intl.DateTimeFormat("ja-JP", { dateStyle: "long", timeZone: "UTC" }),
    introduction: "設定された金額以上の入出金がありました。",
    labels: { account: "口座", date: "日付", amount: "金額", description: "内容" },
    advice: "お心当たりがない場合は、金融機関に直接お問い合わせください。",
    settingsHint:
      "お知らせする金額の変更やメールの停止は、つづりのアプリの「設定」→「通知」で行えます。",
    testSubject: "【つづり】テストメール",
    testIntroduction: "大きな入出金があると、このアドレスにお知らせします。",
  },
  en: {
    dateFormat: new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" }),
    introduction: "A transaction reached the amount that you asked us to watch for.",
    labels: { account: "Account", date: "Date", amount: "Amount", description: "Description" },
    advice: "If you do not recognise it, contact the institution directly.",
    settingsHint:
      "To change the threshold or stop these emails, open Settings, then Notifications, in the Tsuzuri app.",
    testSubject: "Tsuzuri: test email",
    testIntroduction: "We will tell you about large movements at this address.",
  },
};

interface MailContent {
  subject: string;
  introduction: string;
  fields: [label: string, value: string][];
  closingParagraphs: string[];
}

function describeLargeMove(language: Language, transaction: AnnouncedTransaction): MailContent {
  const { introduction, labels, dateFormat, advice, settingsHint } = WORDING[language];
  return {
    subject: composeLargeMoveSubject(language, transaction.amount),
    introduction,
    fields: [
      [labels.account, transaction.accountName],
      [labels.date, dateFormat.format(new Date(transaction.date))],
      [labels.amount, formatSignedYen(transaction.amount)],
      [labels.description, transaction.description],
    ],
    closingParagraphs: [advice, settingsHint],
  };
}

function describeTest(language: Language): MailContent {
  const { testSubject, testIntroduction, settingsHint } = WORDING[language];
  return {
    subject: testSubject,
    introduction: testIntroduction,
    fields: [],
    closingParagraphs: [settingsHint],
  };
}

function renderText({ introduction, fields, closingParagraphs }: MailContent): string {
  const fieldLines = fields.map(([label, value]) => `${label}: ${value}`).join("\n");
  return [introduction, fieldLines, ...closingParagraphs].filter(Boolean).join("\n\n");
}

function renderHtml({ introduction, fields, closingParagraphs }: MailContent, language: Language) {
  const renderParagraph = (text: string) => `<p>${escapeHtml(text)}</p>`;
  const tableRows = fields.map(
    ([label, value]) =>
      `<tr><th scope="row" align="left" style="padding:4px 24px 4px 0;font-weight:normal">` +
      `${escapeHtml(label)}</th><td style="font-weight:bold">${escapeHtml(value)}</td></tr>`,
  );
  return [
    `<!doctype html><html lang="${language}">`,
    `<body style="font-family:sans-serif;line-height:1.6">`,
    renderParagraph(introduction),
    `<table>${tableRows.join("")}</table>`,
    ...closingParagraphs.map(renderParagraph),
    "</body></html>",
  ].join("\n");
}

export function composeMailMessage(
  { notice, user: { email, language } }: DeliveryContext,
  content: NoticeContent,
): MailMessage {
  const mail =
    content.kind === "transaction"
      ? describeLargeMove(language, content.transaction)
      : describeTest(language);
  return {
    id: notice.id,
    to: email,
    subject: mail.subject,
    text: renderText(mail),
    html: renderHtml(mail, language),
  };
}
