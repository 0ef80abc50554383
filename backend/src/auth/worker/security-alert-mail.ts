import type { Language } from "@tsuzuri/shared";
import type { SecurityAlertRecord } from "../tables";

type AlertText = { subject: string; summary: string; advice: string };

const ALERT_TEXTS: Record<Language, Record<SecurityAlertRecord["kind"], AlertText>> = {
  ja: {
    password_changed: {
      subject: "【つづり】パスワードが変更されました",
      summary: "つづりのパスワードが変更されました。ご自身で変更された場合、お手続きは不要です。",
      advice:
        "お心当たりがない場合は、すぐにアプリのログイン画面からパスワードを再設定し、次の窓口へご連絡ください。",
    },
    email_changed: {
      subject: "【つづり】メールアドレスが変更されました",
      summary:
        "つづりのメールアドレスが変更され、このアドレスではログインできなくなりました。ご自身で変更された場合、お手続きは不要です。",
      advice: "お心当たりがない場合は、すぐにこのアドレスから次の窓口へご連絡ください。",
    },
  },
  en: {
    password_changed: {
      subject: "Your Tsuzuri password was changed",
      summary: "Your Tsuzuri password was changed. If that was you, there is nothing more to do.",
      advice: "If it was not, reset your password from the app's sign-in screen now, and tell us:",
    },
    email_changed: {
      subject: "Your Tsuzuri email address was changed",
      summary:
        "Your Tsuzuri email address was changed, so you can no longer sign in with this one. If that was you, there is nothing more to do.",
      advice: "If it was not, write to us from this address now:",
    },
  },
};

const USER_ID_LABELS: Record<Language, string> = { ja: "お問い合わせ番号", en: "Reference" };

/** The user id lets support find a user whose address is no longer the recipient's. */
export function composeSecurityAlertMail(alert: SecurityAlertRecord, supportEmail: string) {
  const { subject, summary, advice } = ALERT_TEXTS[alert.language][alert.kind];
  const reference = `${USER_ID_LABELS[alert.language]}: ${alert.userId}`;
  return {
    id: alert.id,
    to: alert.recipient,
    replyTo: supportEmail,
    subject,
    text: [summary, advice, supportEmail, reference].join("\n\n"),
  };
}
