import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "@/context/runtime";

type CameraStatus = "requesting" | "ready" | "denied" | "unavailable";

/** Requests permission on mount, and notices when it is granted later in the system settings. */
export function useCameraStatus() {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>("requesting");

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? "ready" : "denied"),
      () => setStatus("unavailable"),
    );
    const subscription = AppState.addEventListener("change", () => {
      if (camera.hasPermission()) setStatus("ready");
    });
    return () => subscription.remove();
  }, [camera]);

  return { status, markUnavailable: () => setStatus("unavailable") };
}
