import { useEffect, useState } from "react";
import { Animated, Easing, type ViewProps } from "react-native";
import { spacing } from "@/constants/theme";

const DURATION_MS = 180;

/** A view that fades in and rises into position when it mounts. */
export function SlideIn({ style, ...props }: ViewProps) {
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.xxl, 0] });

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress]);

  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...props} />
  );
}
