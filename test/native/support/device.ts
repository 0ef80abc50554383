import { act } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
export const KEYBOARD_HEIGHT = 336;

/** Android has no "will" events. */
async function emitKeyboardEvents(transition, height) {
  const event = { endCoordinates: { screenY: WINDOW.height - height, height } };
  await act(async () => {
    if (Platform.OS === "ios") DeviceEventEmitter.emit(`keyboardWill${transition}`, event);
    DeviceEventEmitter.emit(`keyboardDid${transition}`, event);
  });
}

export const showKeyboard = () => emitKeyboardEvents("Show", KEYBOARD_HEIGHT);
export const hideKeyboard = () => emitKeyboardEvents("Hide", 0);

/** The test renderer has no layout engine, so each view is told that it fills the window. */
export async function emitLayout(views) {
  const event = { nativeEvent: { layout: WINDOW }, persist() {} };
  await act(async () => views.forEach((view) => view.props.onLayout?.(event)));
}
