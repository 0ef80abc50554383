import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Text } from "./Text";

export interface Figure {
  label: string;
  amount: ReactNode;
}

/** Labelled amounts in two columns. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, amount }) => (
        <View key={label} style={styles.figure}>
          <Text variant="small" color="textMuted">
            {label}
          </Text>
          {amount}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  figure: { minWidth: "50%", paddingRight: spacing.xs },
});
