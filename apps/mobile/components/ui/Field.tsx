import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** The control still has `label` as its accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
