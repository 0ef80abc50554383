import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { Linking } from "react-native";
import { startFakeServer } from "./fake-server";
import { user } from "./household";
import { listRawText } from "./raw-text";

jest.mock("@/route-modules", () => jest.requireActual("./route-modules"));
jest.mock("@/create-app", () => ({ createApp: jest.fn(() => ({ Root: () => null })) }));

/** Runs the production entry point, and returns the services that it passes to `createApp`. */
function loadProductionServices() {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example";
  jest.requireActual("@/index");
  return jest.requireMock("@/create-app").createApp.mock.lastCall[0];
}

const services = loadProductionServices();
const { createApp } = jest.requireActual("@/create-app");

const STEP_DURATION_MS = 60;
const MAX_STEP_COUNT = 10;
let queryClient;

// Stops the retries and the throttled cache writes of the test's app.
afterEach(() => jest.clearAllTimers());

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Advances the fake timers until no request is pending, or for `MAX_STEP_COUNT` steps. */
export async function waitForIdle() {
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    await advanceTime(STEP_DURATION_MS);
    expect(listRawText(screen.toJSON())).toEqual([]);
    if (stepIndex > 0 && queryClient.isFetching() + queryClient.isMutating() === 0) return;
  }
}

/** Cold-starts the production app from a link to `path`. */
export async function launchApp(
  path,
  { isSignedIn = true, responses, queuedEntries = [], language = "en" } = {},
) {
  await AsyncStorage.clear();
  const storedState = { version: 1, preferences: { language }, queuedEntries };
  await AsyncStorage.setItem("tsuzuri.state", JSON.stringify(storedState));
  if (isSignedIn) {
    await services.tokenStorage.write(
      JSON.stringify({ version: 1, token: "token", userId: user.id }),
    );
  }
  getLinkingURL.mockReturnValue(`tsuzuri://${path}`);
  Linking.getInitialURL.mockResolvedValue(`tsuzuri://${path}`);

  const server = startFakeServer(responses);
  const { Root, runtime } = createApp(services);
  queryClient = runtime.queryClient;
  render(<Root />);
  await waitForIdle();
  return server;
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await waitForIdle();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}
