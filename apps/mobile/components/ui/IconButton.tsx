import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import { opacities, radius, sizes, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Icon, type IconName } from "./Icon";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  isDisabled = false,
  isLoading = false,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.track },
        isDisabled && { opacity: opacities.disabled },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
