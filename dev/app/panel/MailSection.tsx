import { useControlData } from "./controls";
import { PanelSection } from "./PanelSection";

const VISIBLE_MAIL_COUNT = 8;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function MailSection() {
  const inbox = useControlData<{ items: Mail[] }>("/mail")?.items ?? [];
  const latestMail = inbox.slice(-VISIBLE_MAIL_COUNT).reverse();
  return (
    <PanelSection title="Mail, newest first">
      {latestMail.map(({ to, subject, text }, index) => (
        <details key={inbox.length - index} open={index === 0}>
          <summary>
            {subject} <small>{to}</small>
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </PanelSection>
  );
}
