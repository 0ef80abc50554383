import { dismissBanner, setPermission, tapNotification, useSystemState } from "./system";
import "./system-overlay.css";

const DIALOG_TEXTS = {
  ja: {
    prompt: "“つづり”は通知を送信します。よろしいですか？",
    settings: "端末の設定：つづりの通知",
    deny: "許可しない",
    allow: "許可",
  },
  en: {
    prompt: "“Tsuzuri” would like to send you notifications",
    settings: "System settings: Tsuzuri’s notifications",
    deny: "Don’t allow",
    allow: "Allow",
  },
};

/** What a phone's operating system draws over the app. */
export function SystemOverlay() {
  const { banners, dialog } = useSystemState();
  const texts = DIALOG_TEXTS[navigator.language.startsWith("ja") ? "ja" : "en"];
  return (
    <>
      <div className="system-banners">
        {banners.map((banner) => (
          <div key={banner.id} className="system-banner">
            <button data-testid="system-notification" onClick={() => tapNotification(banner.data)}>
              <small>Tsuzuri</small>
              <strong>{banner.title}</strong>
              {banner.body}
            </button>
            <button aria-label="Dismiss notification" onClick={() => dismissBanner(banner)}>
              ×
            </button>
          </div>
        ))}
      </div>
      {dialog && (
        <div className="system-backdrop">
          <div role="alertdialog" aria-label={texts[dialog]} className="system-dialog">
            <strong>{texts[dialog]}</strong>
            <button onClick={() => setPermission("denied")}>{texts.deny}</button>
            <button onClick={() => setPermission("granted")}>{texts.allow}</button>
          </div>
        </div>
      )}
    </>
  );
}
