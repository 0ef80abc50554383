import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { maxFontScales, radius, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

const BACKSPACE = "backspace";
const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["00", "0", BACKSPACE],
];

interface KeypadProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Appends digits to `text`. A long press on backspace clears it. */
export function Keypad({ text, onChangeText }: KeypadProps) {
  const { t } = useTranslation();
  const colors = useColors();

  function renderKey(key: string) {
    const isBackspace = key === BACKSPACE;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={isBackspace ? t("entry.backspace") : key}
        onPress={() => onChangeText(isBackspace ? text.slice(0, -1) : text + key)}
        onLongPress={isBackspace ? () => onChangeText("") : undefined}
        style={({ pressed }) => [
          styles.key,
          { backgroundColor: pressed ? colors.track : colors.background },
        ]}
      >
        {isBackspace ? (
          <Icon name="backspace-outline" size={24} color="text" />
        ) : (
          <Text variant="title" maxFontSizeMultiplier={maxFontScales.control}>
            {key}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.xs },
  row: { flexDirection: "row", gap: spacing.xs },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.control,
    borderRadius: radius.card,
  },
});
