import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Amount, Card, Divider, Icon, Skeleton, Text } from "@/components/ui";
import { opacities, spacing, typography } from "@/constants/theme";

interface SummaryCardProps extends PropsWithChildren {
  title: string;
  amount: number;
  badge?: ReactNode;
  details: { label: string; amount: ReactNode }[];
  onPress: () => void;
}

/** A headline figure above the figures that relate to it. */
export function SummaryCard({
  title,
  amount,
  badge,
  details,
  onPress,
  children,
}: SummaryCardProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => pressed && { opacity: opacities.pressed }}
    >
      <Card>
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
        <View style={styles.details}>
          {details.map((detail) => (
            <View key={detail.label} style={styles.detail}>
              <Text variant="small" color="textMuted">
                {detail.label}
              </Text>
              {detail.amount}
            </View>
          ))}
        </View>
      </Card>
    </Pressable>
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
  details: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  detail: { minWidth: "50%", paddingRight: spacing.xs },
});
