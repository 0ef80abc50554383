import { useNavigation } from "expo-router";
import { goBack } from "@/lib/navigation";

/**
 * Returns the function that navigates after a request. It does nothing if the user left meanwhile,
 * because `navigate` would then close or replace another screen.
 */
export function useLeaveScreen(): (navigate?: () => void) => void {
  const navigation = useNavigation();
  return (navigate = goBack) => {
    if (navigation.isFocused()) navigate();
  };
}
