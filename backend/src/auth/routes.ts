import { createEmailRoutes } from "./email-routes";
import { createPasswordRoutes } from "./password-routes";
import { createProfileRoutes } from "./profile-routes";
import { createSessionRoutes } from "./session-routes";
import { createSignInRoutes } from "./sign-in-routes";
import type { AuthServices } from "./users";

export function createAuthRoutes(services: AuthServices) {
  return [
    ...createSignInRoutes(services),
    ...createEmailRoutes(services),
    ...createPasswordRoutes(services),
    ...createSessionRoutes(services),
    ...createProfileRoutes(services),
  ];
}
