import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { BottomSheet, Button } from "@/components/ui";
import { DateTimePicker } from "@/platform/DateTimePicker";

jest.mock("@/components/ui", () => ({
  BottomSheet: jest.fn(({ children, footer }) => (
    <>
      {children}
      {footer}
    </>
  )),
  Button: jest.fn(),
}));
jest.mock("@/hooks/useLanguage", () => ({ useLanguage: () => "en" }));
jest.mock("react-i18next", () => ({ useTranslation: () => ({ t: (key) => key }) }));

const onSelect = jest.fn();
const onCancel = jest.fn();
const DATE_PROPS = { mode: "date", title: "Date", value: "2027-01-07", onSelect, onCancel };

const nativePicker = Platform.select({
  ios: NativeDateTimePicker,
  android: DateTimePickerAndroid.open,
});
const getLastProps = (mock) => mock.mock.lastCall[0];

function selectDate(date) {
  act(() => getLastProps(nativePicker).onValueChange({}, date));
  if (Platform.OS === "ios") getLastProps(Button).onPress();
}

test("passes dates in the device's time zone", () => {
  render(<DateTimePicker {...DATE_PROPS} maximumDate="2027-01-08" />);

  expect(getLastProps(nativePicker)).toMatchObject({
    value: new Date(2027, 0, 7),
    maximumDate: new Date(2027, 0, 8),
  });
});

test.each([
  ["date", "2027-01-07", "2026-12-31"],
  ["time", "21:00", "23:30"],
])("formats the selected %s", (mode, value, expectedValue) => {
  render(<DateTimePicker {...DATE_PROPS} mode={mode} value={value} />);

  selectDate(new Date(2026, 11, 31, 23, 30));

  expect(onSelect.mock.calls).toEqual([[expectedValue]]);
});

test("reports a dismissal", () => {
  render(<DateTimePicker {...DATE_PROPS} />);

  if (Platform.OS === "ios") getLastProps(BottomSheet).onClose();
  else getLastProps(nativePicker).onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test("a re-render does not reset the open dialog", () => {
    const { rerender } = render(<DateTimePicker {...DATE_PROPS} />);

    rerender(<DateTimePicker {...DATE_PROPS} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("unmounting closes the dialog", () => {
    render(<DateTimePicker {...DATE_PROPS} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
}
