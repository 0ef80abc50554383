import { gaxios, JWT } from "google-auth-library";

const REQUEST_TIMEOUT_MS = 10_000;

interface GoogleApiOptions {
  clientEmail: string;
  privateKey: string;
  scope: string;
  /** Carries the OAuth request as well as the API's. */
  fetchImplementation?: typeof fetch;
}

type GoogleRequest = Pick<gaxios.GaxiosOptions, "method" | "url" | "data">;
export type GoogleResponse = gaxios.GaxiosResponse<unknown>;

/** Whether a request threw because the OAuth server refused the service account. */
export function isServiceAccountRefused(error: unknown): boolean {
  return error instanceof gaxios.GaxiosError && (error.status === 400 || error.status === 401);
}

/** Calls a Google API as a service account, and caches the access token until it nearly expires. */
export function createGoogleApiClient(options: GoogleApiOptions) {
  const { clientEmail, privateKey, scope, fetchImplementation = fetch } = options;
  const createAuthClient = () =>
    new JWT({
      email: clientEmail,
      key: privateKey,
      scopes: scope,
      transporterOptions: { fetchImplementation, timeout: REQUEST_TIMEOUT_MS },
    });
  let authClient = createAuthClient();

  return {
    /** Resolves for any status of the API. Throws if a connection fails or OAuth gives no token. */
    sendRequest(request: GoogleRequest): Promise<GoogleResponse> {
      return authClient.request({ ...request, validateStatus: () => true });
    },
    discardAccessToken(): void {
      authClient = createAuthClient();
    },
  };
}
