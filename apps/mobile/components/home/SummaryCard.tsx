import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import {
  Amount,
  Card,
  Divider,
  FigureRow,
  Icon,
  ListCard,
  Skeleton,
  Text,
  type Figure,
} from "@/components/ui";
import { opacities, spacing, typography } from "@/constants/theme";

interface SummaryCardProps extends PropsWithChildren {
  title: string;
  amount: number;
  badge?: ReactNode;
  details: Figure[];
  onPress: () => void;
  /** A row beneath the figures, with its own press target. */
  footer?: ReactNode;
}

/** A headline figure above the figures that relate to it. */
export function SummaryCard({
  title,
  amount,
  badge,
  details,
  onPress,
  footer,
  children,
}: SummaryCardProps) {
  return (
    <ListCard>
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.summary, pressed && { opacity: opacities.pressed }]}
      >
        <View>
          <View style={styles.heading}>
            <Text variant="label" color="textMuted" style={styles.title}>
              {title}
            </Text>
            {badge}
            <Icon name="chevron-forward" size={16} />
          </View>
          <Amount value={amount} variant="display" color="text" />
          {children}
        </View>
        <Divider />
        <FigureRow figures={details} />
      </Pressable>
      {footer}
    </ListCard>
  );
}

export function SummaryCardSkeleton() {
  return (
    <Card>
      <Skeleton width="30%" />
      <Skeleton width="60%" height={typography.display.lineHeight} />
      <Divider />
      <Skeleton height={spacing.xxl} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 20 },
  title: { flex: 1 },
  summary: { gap: spacing.md, padding: spacing.lg },
});
