import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { BottomSheet, Button } from "@/components/ui";
import { useColors } from "@/hooks/useColors";
import { useLanguage } from "@/hooks/useLanguage";
import type { DateTimePickerProps } from "@/lib/services";

/** Values are parsed and formatted in the device's zone, so the calendar date is preserved. */
const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

function toNativeProps({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  const parseValue = (text: string) => parse(text, VALUE_PATTERNS[mode], new Date());
  return {
    mode,
    value: parseValue(value),
    minimumDate: minimumDate === undefined ? undefined : parseValue(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : parseValue(maximumDate),
  };
}

/** Uses the imperative API, because the library's component resets the selection on a re-render. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, onSelect, onCancel } = props;
  const selectDate = useEffectEvent((date: Date) => onSelect(format(date, VALUE_PATTERNS[mode])));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeProps(props),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** iOS has only an inline picker, which goes in a sheet. */
function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, onSelect, onCancel } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const nativeProps = toNativeProps(props);
  const [draft, setDraft] = useState(nativeProps.value);
  const selectDraft = () => onSelect(format(draft, VALUE_PATTERNS[mode]));

  return (
    <BottomSheet
      isVisible
      // The calendar is as wide as a small phone.
      isPadded={false}
      title={title}
      onClose={onCancel}
      footer={<Button label={t("common.done")} onPress={selectDraft} />}
    >
      <NativeDateTimePicker
        {...nativeProps}
        value={draft}
        display={mode === "date" ? "inline" : "spinner"}
        locale={language}
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, date) => setDraft(date)}
      />
    </BottomSheet>
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
