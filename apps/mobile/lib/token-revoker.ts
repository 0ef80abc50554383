import { createClient } from "@tsuzuri/api-client";
import { z } from "zod";
import { isTransientFailure } from "./query-client";
import type { AppServices } from "./services";
import { parseStoredJson } from "./stored-json";

const storedRevocationSchema = z.object({ version: z.literal(1), tokenToRevoke: z.string() });

/**
 * Sign-out works offline. The token then stays in `tokenStorage`, in a form that cannot be restored
 * as a session, until the server has revoked it.
 */
export function createTokenRevoker({ apiUrl, tokenStorage }: AppServices) {
  return {
    storeToken: (tokenToRevoke: string) =>
      tokenStorage.write(JSON.stringify({ version: 1, tokenToRevoke })),

    async revokeStoredToken(): Promise<void> {
      const storedValue = await tokenStorage.read();
      const revocation = parseStoredJson(storedRevocationSchema, storedValue);
      if (revocation === null) return;
      try {
        await createClient({ baseUrl: apiUrl, getToken: () => revocation.tokenToRevoke }).signOut();
      } catch (error) {
        if (isTransientFailure(error)) return;
      }
      // A sign-in may have replaced the value during the request.
      if ((await tokenStorage.read()) === storedValue) await tokenStorage.remove();
    },
  };
}
