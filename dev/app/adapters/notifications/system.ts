/** Stands in for the phone's operating system: the permission, its dialogs and the banners. */
import type { PushText } from "@tsuzuri/shared";
import { useSyncExternalStore } from "react";
import type { NotificationCenter, NotificationPermission } from "@/lib/notification-services";
import { devConfig } from "../../config";

const PERMISSION_KEY = "tsuzuri.dev.notificationPermission";
const LAUNCH_TAP_KEY = "tsuzuri.dev.launchTap";
const BANNER_DURATION_MS = 10_000;
const MAX_BANNER_COUNT = 3;

interface SystemNotification extends PushText {
  /** A banner replaces an earlier one with the same id. */
  id: string;
  data: unknown;
}

interface SystemState {
  permission: NotificationPermission;
  dialog: "prompt" | "settings" | null;
  banners: SystemNotification[];
}

let state: SystemState = {
  permission: (localStorage.getItem(PERMISSION_KEY) ?? "undetermined") as NotificationPermission,
  dialog: null,
  banners: [],
};
const stateListeners = new Set<() => void>();
const openHandlers = new Set<(data: unknown) => void>();

function updateState(changes: Partial<SystemState>): void {
  state = { ...state, ...changes };
  for (const listener of stateListeners) listener();
}

function subscribeToState(listener: () => void): () => void {
  stateListeners.add(listener);
  return () => stateListeners.delete(listener);
}

export function useSystemState(): SystemState {
  return useSyncExternalStore(subscribeToState, () => state);
}

/** Also closes the open dialog, after which a phone brings the app back to the foreground. */
export function setPermission(permission: NotificationPermission): void {
  localStorage.setItem(PERMISSION_KEY, permission);
  updateState({ permission, dialog: null });
  document.dispatchEvent(new Event("visibilitychange"));
}

/** Resolves when the dialog closes. */
function showDialog(dialog: SystemState["dialog"]): Promise<void> {
  updateState({ dialog });
  return new Promise((resolve) => {
    const unsubscribe = subscribeToState(() => {
      if (state.dialog !== null) return;
      unsubscribe();
      resolve();
    });
  });
}

export function dismissBanner(banner: SystemNotification): void {
  updateState({ banners: state.banners.filter((other) => other !== banner) });
}

export function showBanner(banner: SystemNotification): void {
  if (state.permission !== "granted") return;
  const otherBanners = state.banners.filter(({ id }) => id !== banner.id);
  updateState({ banners: [banner, ...otherBanners].slice(0, MAX_BANNER_COUNT) });
  if (!devConfig.hasPersistentBanners) setTimeout(() => dismissBanner(banner), BANNER_DURATION_MS);
}

export function tapNotification(data: unknown): void {
  updateState({ banners: [] });
  for (const handler of openHandlers) handler(data);
}

/** Restarts the app, as a tap does while the app is not running. */
export function tapNotificationFromColdStart(data: unknown): void {
  sessionStorage.setItem(LAUNCH_TAP_KEY, JSON.stringify(data));
  location.assign("/");
}

export const notificationCenter: NotificationCenter = {
  configureChannels: () => Promise.resolve(),
  getPermission: () => Promise.resolve(state.permission),
  async requestPermission() {
    if (state.permission === "undetermined") await showDialog("prompt");
    return state.permission;
  },
  openSystemSettings: () => showDialog("settings"),
  onOpen(handler) {
    openHandlers.add(handler);
    const launchData = sessionStorage.getItem(LAUNCH_TAP_KEY);
    sessionStorage.removeItem(LAUNCH_TAP_KEY);
    if (launchData) handler(JSON.parse(launchData));
    return () => openHandlers.delete(handler);
  },
  dismissAll() {
    updateState({ banners: [] });
    return Promise.resolve();
  },
};
