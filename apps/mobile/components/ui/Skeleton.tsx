import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { radius, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Card } from "./Card";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = "100%",
  height = 14,
  borderRadius = radius.badge,
}: SkeletonProps) {
  return <View style={{ width, height, borderRadius, backgroundColor: useColors().track }} />;
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} borderRadius={radius.pill} />
          <View style={styles.texts}>
            <Skeleton width="70%" />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={56} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
