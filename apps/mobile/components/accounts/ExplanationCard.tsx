import { StyleSheet, View } from "react-native";
import { Card, Icon, Text, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface ExplanationCardProps {
  items: { icon: IconName; title?: string; text: string }[];
}

export function ExplanationCard({ items }: ExplanationCardProps) {
  return (
    <Card>
      {items.map(({ icon, title, text }) => (
        <View key={icon} style={styles.item}>
          <Icon name={icon} color="primary" />
          <View style={styles.texts}>
            {title !== undefined && <Text variant="label">{title}</Text>}
            <Text variant="caption" color={title === undefined ? "text" : "textMuted"}>
              {text}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
});
