import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, type HostInstance, type ScrollViewProps } from "react-native";
import { spacing } from "@/constants/theme";

/** Leaves space for the hint or error under an input. */
const INPUT_BOTTOM_MARGIN = spacing.xxl;

/** Reveals its focused input once the keyboard has reduced the viewport, as Android does natively. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedInputRef = useRef<HostInstance | null>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    function revealFocusedInput() {
      const scrollView = scrollViewRef.current;
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        focusedInputRef.current?.measureInWindow((_x, inputY, _width, inputHeight) => {
          const overflow =
            inputY + inputHeight + INPUT_BOTTOM_MARGIN - (viewportY + viewportHeight);
          // The first line of a tall input stays visible.
          const distance = Math.min(overflow, inputY - viewportY);
          if (distance > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
        });
      });
    }
    const subscription = Keyboard.addListener("keyboardDidShow", revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onFocus={(event) => {
        // The event would bubble from a sheet to the scroll view of the screen behind it.
        event.stopPropagation();
        focusedInputRef.current = event.target;
      }}
      onBlur={() => (focusedInputRef.current = null)}
    />
  );
}
