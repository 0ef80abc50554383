import { useSyncExternalStore } from "react";
import { camera, setCameraPermission } from "../adapters/camera";
import { PanelSection } from "./PanelSection";

function subscribeToPermission(onChange: () => void) {
  document.addEventListener("visibilitychange", onChange);
  return () => document.removeEventListener("visibilitychange", onChange);
}

export function CameraSection() {
  const isGranted = useSyncExternalStore(subscribeToPermission, camera.hasPermission);
  return (
    <PanelSection title="Receipts">
      <p>Quick entry → Receipt. The camera and the photo library show sample receipts.</p>
      <button onClick={() => setCameraPermission(!isGranted)}>
        {isGranted ? "Deny the camera" : "Allow the camera"}
      </button>
    </PanelSection>
  );
}
