import type { BottomTabBarProps } from "expo-router/js-tabs";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { opacities, sizes, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

/** VoiceOver has no trait for a tab, and would not announce one as a control. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** Tabs are sized by their labels. Equal widths would truncate "Transactions" on a small phone. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const colorName = isSelected ? "primary" : "textMuted";

        function selectTab() {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={selectTab}
            style={({ pressed }) => [styles.tab, pressed && { opacity: opacities.pressed }]}
          >
            {options?.tabBarIcon?.({ focused: isSelected, color: colors[colorName], size: 22 })}
            <Text
              variant="smallBold"
              color={colorName}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {options?.title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.tabBar,
  },
});
