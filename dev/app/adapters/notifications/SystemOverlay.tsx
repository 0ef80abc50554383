import { dismissBanner, setPermission, tapNotification, useSystemState } from "./system";
import "./system-overlay.css";

const DIALOG_TITLES = {
  prompt: "“Tsuzuri” would like to send you notifications",
  settings: "System settings: Tsuzuri’s notifications",
};

/** What a phone's operating system draws over the app. */
export function SystemOverlay() {
  const { banners, dialog } = useSystemState();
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
          <div role="alertdialog" aria-label={DIALOG_TITLES[dialog]} className="system-dialog">
            <strong>{DIALOG_TITLES[dialog]}</strong>
            <button onClick={() => setPermission("denied")}>Don’t allow</button>
            <button onClick={() => setPermission("granted")}>Allow</button>
          </div>
        </div>
      )}
    </>
  );
}
