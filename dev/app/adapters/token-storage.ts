import type { TokenStorage } from "@/lib/services";

const SESSION_KEY = "tsuzuri.session";

export const tokenStorage: TokenStorage = {
  read: () => Promise.resolve(localStorage.getItem(SESSION_KEY)),
  write: (value) => Promise.resolve(localStorage.setItem(SESSION_KEY, value)),
  remove: () => Promise.resolve(localStorage.removeItem(SESSION_KEY)),
};
