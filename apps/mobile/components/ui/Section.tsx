import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Button, type Action } from "./Button";
import { Text } from "./Text";

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the heading, such as a subtotal. */
  trailing?: ReactNode;
  action?: Action;
  footnote?: string;
}

export function Section({ title, trailing, action, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {trailing}
        {action && <Button {...action} variant="text" isCompact style={styles.action} />}
      </View>
      {children}
      {footnote !== undefined && (
        <Text variant="small" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
  footnote: { paddingHorizontal: spacing.xs },
});
