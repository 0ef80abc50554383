import { useIsFocused } from "expo-router";
import { useImperativeHandle, useSyncExternalStore } from "react";
import { AppState, Linking, StyleSheet } from "react-native";
import { Camera, useCameraDevice, usePhotoOutput, VisionCamera } from "react-native-vision-camera";
import type { CameraPreviewProps, CameraService } from "@/lib/receipt-services";
import { JPEG_QUALITY } from "./photos";

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function CameraPreview({ ref, isTorchOn, onError }: CameraPreviewProps) {
  const device = useCameraDevice("back");
  const photoOutput = usePhotoOutput({ containerFormat: "jpeg", quality: JPEG_QUALITY });
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  if (device === undefined) return null;
  const torchMode = isTorchOn ? "on" : "off";
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isFocused && appState === "active"}
      torchMode={device.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const hasPermission = () => VisionCamera.cameraPermissionStatus === "authorized";

export const camera: CameraService = {
  hasPermission,
  async requestPermission() {
    const canPrompt = VisionCamera.cameraPermissionStatus === "not-determined";
    return canPrompt ? VisionCamera.requestCameraPermission() : hasPermission();
  },
  openPermissionSettings: () => Linking.openSettings(),
  Preview: CameraPreview,
};
