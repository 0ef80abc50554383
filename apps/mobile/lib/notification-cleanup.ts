import type { AppStore } from "@/store";
import { selectIsSignedIn } from "@/store/selectors";
import type { AppServices } from "./services";

/**
 * When a session ends, cancels its reminders and empties the tray. It also unregisters the push
 * token, because after an offline sign-out the server still holds it.
 */
export function startNotificationCleanup(services: AppServices, store: AppStore): void {
  const { reminders, notificationCenter, push } = services;
  let wasSignedIn = false;
  store.subscribe(() => {
    const isSignedIn = selectIsSignedIn(store.getState());
    if (wasSignedIn && !isSignedIn) {
      void Promise.allSettled([
        reminders.replaceReminders([]),
        notificationCenter.dismissAll(),
        push.unregisterDevice(),
      ]);
    }
    wasSignedIn = isSignedIn;
  });
}
