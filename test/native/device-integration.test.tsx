import NetInfo from "@react-native-community/netinfo";
import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { getLastNotificationResponse } from "expo-notifications";
import * as SplashScreen from "expo-splash-screen";
import { AppState, StyleSheet } from "react-native";
import { advanceTime, launchApp, pressButton, typeText } from "./support/app";
import { SAFE_AREA_INSETS } from "./support/device";
import { NO_RESPONSE } from "./support/fake-server";
import { account, createId, transaction, user } from "./support/household";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function sumAncestorPadding(element, property) {
  if (element === null) return 0;
  const style = typeof element.type === "string" ? StyleSheet.flatten(element.props.style) : {};
  return (style?.[property] ?? 0) + sumAncestorPadding(element.parent, property);
}

test("the splash screen is hidden without waiting for the server", async () => {
  await launchApp("/", { responses: { getMe: NO_RESPONSE, listAccounts: NO_RESPONSE } });

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("a signed-out launch opens Welcome", async () => {
  await launchApp("/", { isSignedIn: false });

  expect(screen.getByRole("button", { name: "Sign up" })).toBeOnTheScreen();
});

test("the header and the footer stay inside the safe area", async () => {
  await launchApp("/sign-up", { isSignedIn: false });

  const topPadding = sumAncestorPadding(screen.getByLabelText("Back"), "paddingTop");
  const bottomPadding = sumAncestorPadding(
    screen.getByLabelText("Create account"),
    "paddingBottom",
  );
  expect(topPadding).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.top);
  expect(bottomPadding).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.bottom);
});

test("a push that launches the app opens its transaction", async () => {
  const data = { noticeId: createId(), transactionId: transaction.id };
  const request = { identifier: "push-1", content: { data } };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  await launchApp("/");

  expect(screen.getByRole("button", { name: "Category: Food" })).toBeOnTheScreen();
});

test("a return to the foreground rechecks connectivity", async () => {
  await launchApp("/welcome", { isSignedIn: false });

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test("an unanswered request times out after 15 seconds, without a retry", async () => {
  const server = await launchApp("/settings/devices", { responses: { listSessions: NO_RESPONSE } });

  await advanceTime(15_000);

  expect(screen.getByText(/The server didn’t answer/)).toBeOnTheScreen();
  expect(server.listRequests("listSessions")).toHaveLength(1);
});

test("an upload delivers every byte value unchanged", async () => {
  const byteValues = Array.from({ length: 256 }, (_, index) => index);
  const file = new File(Paths.cache, "statement.csv");
  file.write(Uint8Array.from(byteValues));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: file.name, uri: file.uri }] });
  const server = await launchApp(`/accounts/${account.id}/upload`);

  await pressButton("Choose a file");

  const [request] = server.listRequests("uploadStatement");
  expect([...request.body]).toEqual(byteValues);
});

test("saving a photographed receipt stores its photo under the entry's id", async () => {
  new File(Paths.cache, "photo.jpg").write("jpeg");
  const server = await launchApp("/entry/receipt");
  await pressButton("Take photo");
  await typeText("Total", "980");

  await pressButton("Save");

  const [{ body }] = server.listRequests("createReceipt");
  expect(new File(Paths.document, `receipts/${user.id}/${body.id}.jpg`).exists).toBe(true);
});
