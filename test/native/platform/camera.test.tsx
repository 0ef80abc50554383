import TextRecognition from "@react-native-ml-kit/text-recognition";
import { render } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { createRef } from "react";
import { AppState } from "react-native";
import { Camera, useCameraDevice, VisionCamera } from "react-native-vision-camera";
import { camera } from "@/platform/camera";
import { recognizeText } from "@/platform/text-recognition";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));

/** Returns the props of the native camera. */
function renderPreview(props) {
  render(<camera.Preview {...props} />);
  return Camera.mock.lastCall[0];
}

test.each([
  { status: "not-determined", promptCount: 1, isGranted: true },
  { status: "authorized", promptCount: 0, isGranted: true },
  { status: "denied", promptCount: 0, isGranted: false },
])(
  "the permission $status prompts $promptCount times",
  async ({ status, promptCount, isGranted }) => {
    VisionCamera.cameraPermissionStatus = status;
    VisionCamera.requestCameraPermission.mockResolvedValue(true);

    expect(await camera.requestPermission()).toBe(isGranted);
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(promptCount);
  },
);

test.each([
  { appState: "active", isFocused: true, isActive: true },
  { appState: "active", isFocused: false, isActive: false },
  { appState: "background", isFocused: true, isActive: false },
])(
  "the camera runs only in the focused foreground screen: %j",
  ({ appState, isFocused, isActive }) => {
    AppState.currentState = appState;
    useIsFocused.mockReturnValue(isFocused);

    expect(renderPreview().isActive).toBe(isActive);
  },
);

test("the torch mode is not set on a device without a torch", () => {
  useCameraDevice.mockReturnValueOnce({ hasTorch: false });

  expect(renderPreview({ isTorchOn: true }).torchMode).toBeUndefined();
});

test("takePhoto converts the path to a file URI", async () => {
  const ref = createRef();
  renderPreview({ ref });

  expect(await ref.current.takePhoto()).toBe("file:///mock/cache/photo.jpg");
});

test("recognizeText returns the Japanese lines of every block", async () => {
  const lines = [{ text: "駅前スーパー" }, { text: "合計 ¥980" }];
  const recognize = jest.spyOn(TextRecognition, "recognize");
  recognize.mockResolvedValue({ blocks: lines.map((line) => ({ lines: [line] })) });

  expect(await recognizeText("file:///photo.jpg")).toEqual(lines);
  expect(recognize).toHaveBeenCalledWith("file:///photo.jpg", "Japanese");
});
