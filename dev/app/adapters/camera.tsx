import { useImperativeHandle, useState } from "react";
import type { CameraPreviewProps, CameraService } from "@/lib/receipt-services";
import { listSamplePhotos, TABLE_COLOR } from "../receipts/sample-photos";
import "../receipts/receipts.css";

const DENIED_KEY = "tsuzuri.dev.isCameraDenied";

/** Shows the sample receipt that is chosen in a menu above it. */
function CameraPreview({ ref, isTorchOn }: CameraPreviewProps) {
  const [photos] = useState(listSamplePhotos);
  const [photoUri, setPhotoUri] = useState(photos[0]?.uri ?? "");
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(photoUri) }));
  return (
    <div
      className="sample-camera"
      style={{ background: TABLE_COLOR, filter: isTorchOn ? "brightness(1.3)" : undefined }}
    >
      <select aria-label="Sample receipt" onChange={({ target }) => setPhotoUri(target.value)}>
        {photos.map(({ title, uri }) => (
          <option key={title} value={uri}>
            {title}
          </option>
        ))}
      </select>
      <img src={photoUri} alt="" />
    </div>
  );
}

const hasPermission = () => localStorage.getItem(DENIED_KEY) !== "true";

export function setCameraPermission(isGranted: boolean): void {
  localStorage.setItem(DENIED_KEY, String(!isGranted));
  // On a phone, the app returns to the foreground after a permission is changed.
  document.dispatchEvent(new Event("visibilitychange"));
}

export const camera: CameraService = {
  hasPermission,
  requestPermission: () => Promise.resolve(hasPermission()),
  openPermissionSettings: () => Promise.resolve(setCameraPermission(true)),
  Preview: CameraPreview,
};
