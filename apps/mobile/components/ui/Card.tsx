import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

/** A card of edge-to-edge rows, with a divider between each two children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  list: { gap: 0, padding: 0, overflow: "hidden" },
  divider: { height: StyleSheet.hairlineWidth },
});
