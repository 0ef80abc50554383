import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { BottomSheet, Button } from "@/components/ui";
import { useColors } from "@/hooks/useColors";
import { useLanguage } from "@/hooks/useLanguage";
import type { DateTimePickerProps } from "@/lib/services";

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Android shows the system dialog. iOS has only an inline picker, which goes in a sheet. */
export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  // Values are parsed and formatted in the device's zone, so the calendar date is preserved.
  const parseValue = (text: string) => parse(text, VALUE_PATTERNS[mode], new Date());
  const selectDate = (date: Date) => onSelect(format(date, VALUE_PATTERNS[mode]));
  const [draft, setDraft] = useState(() => parseValue(value));
  const pickerProps = {
    mode,
    value: draft,
    minimumDate: minimumDate === undefined ? undefined : parseValue(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : parseValue(maximumDate),
  };

  if (Platform.OS === "android") {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        onValueChange={(_event, date) => selectDate(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t("common.done")} onPress={() => selectDate(draft)} />}
    >
      <NativeDateTimePicker
        {...pickerProps}
        display={mode === "date" ? "inline" : "spinner"}
        locale={language}
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, date) => setDraft(date)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
