import type { FeedbackKind } from "@tsuzuri/shared";
import type { UserRecord } from "../../auth/tables";
import type { MailMessage } from "../../common/mail";
import type { FeedbackRecord } from "../tables";

const KIND_LABELS: Record<FeedbackKind, string> = {
  feedback: "ご意見 / Feedback",
  bug: "不具合 / Bug",
  question: "質問 / Question",
};
const PRIORITY_PREFIX = "[優先 / Priority] ";

/** The user's text goes last in a plain-text body, so it cannot forge a header or the priority. */
export function composeFeedbackMail(
  feedback: FeedbackRecord,
  user: UserRecord,
): Omit<MailMessage, "to"> {
  const isEmailConfirmed = user.emailConfirmedAt !== null;
  const subject = `Tsuzuri: ${KIND_LABELS[feedback.kind]} (${feedback.id})`;
  return {
    id: feedback.id,
    subject: feedback.isPriority ? PRIORITY_PREFIX + subject : subject,
    priority: feedback.isPriority ? "high" : undefined,
    // An unconfirmed address may belong to someone else.
    replyTo: isEmailConfirmed ? user.email : undefined,
    text: [
      `User: ${user.id}`,
      `E-mail: ${user.email} (${isEmailConfirmed ? "confirmed" : "not confirmed"})`,
      `Plan: ${feedback.isPriority ? "premium" : "free"}`,
      `Language: ${user.language}`,
      `Sent: ${feedback.createdAt.toISOString()}`,
      "",
      feedback.text,
    ].join("\n"),
  };
}
