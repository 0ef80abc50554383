import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp, waitForIdle } from "./support/app";
import { emitLayout } from "./support/device";
import {
  account,
  authFailedAccount,
  createId,
  group,
  institution,
  institutionDownAccount,
  offer,
  subscription,
  TODAY,
  transaction,
  user,
} from "./support/household";
import { DEFAULT_RESPONSES } from "./support/responses";
import { listRoutePatterns, loadRouteComponent } from "./support/route-modules";

const rejectedEntry = {
  userId: user.id,
  entry: { id: createId(), date: TODAY, amount: -1200, categoryId: "food", description: "" },
  status: "rejected",
  errorCode: "invalid_input",
};

/** `expectedText` comes from the server's data wherever the screen shows any. */
const ROUTE_CASES = {
  "/": { expectedText: "¥900,000" },
  "/+not-found": { path: "/unknown", expectedText: "This page doesn’t exist" },
  "/accounts": { expectedText: account.displayName },
  "/accounts/[id]": { id: account.id, expectedText: transaction.description },
  "/accounts/[id]/login": { id: authFailedAccount.id, expectedText: "Contract number" },
  "/accounts/[id]/login-activity": { id: account.id, expectedText: "You linked the account" },
  "/accounts/[id]/progress": { id: account.id, expectedText: "Account linked" },
  "/accounts/[id]/upload": { id: account.id, expectedText: "Choose a file" },
  "/accounts/active": { expectedText: account.displayName },
  "/accounts/new": { expectedText: institution.name },
  "/accounts/new/[institutionId]": { id: institution.id, expectedText: "Contract number" },
  "/analysis": { expectedText: "¥4,280" },
  "/budget": { expectedText: "¥45,720 left" },
  "/budgets/edit": { expectedText: "¥50,000" },
  "/budgets/questions": { expectedText: "3 people" },
  "/budgets/suggestion": { expectedText: "¥78,000" },
  "/categories": { expectedText: "Daily goods" },
  "/categories/[id]": { id: "food", expectedText: "Groceries" },
  "/confirm-email": { expectedText: user.email },
  "/entry/[id]": {
    id: rejectedEntry.entry.id,
    queuedEntries: [rejectedEntry],
    expectedText: "isn’t valid",
  },
  "/entry/new": { expectedText: "Thu 7 Jan" },
  "/entry/receipt": { expectedText: "from the shop’s name to the total" },
  "/groups": { expectedText: group.name },
  "/groups/[id]": { id: group.id, expectedText: account.displayName },
  "/groups/new": { expectedText: account.displayName },
  "/notices": { expectedText: transaction.description },
  "/offers": { expectedText: offer.title },
  "/offers/[id]": { id: offer.id, expectedText: offer.body },
  "/paywall": { expectedText: "¥500 a month" },
  "/reset-password": { isSignedIn: false, expectedText: "Send code" },
  "/review": { expectedText: transaction.description },
  "/settings": { expectedText: user.email },
  "/settings/data-sharing": { expectedText: "¥4,280" },
  "/settings/delete-account": { expectedText: "Delete permanently" },
  "/settings/devices": { expectedText: "Pixel 9" },
  "/settings/email": { expectedText: user.email },
  "/settings/export": { expectedText: "Export CSV" },
  "/settings/feedback": { expectedText: "Never include a password" },
  "/settings/notifications": { expectedText: "21:00" },
  "/settings/password": { expectedText: "Current password" },
  "/settings/profile": { expectedText: "Kanto" },
  "/sign-in": { isSignedIn: false, expectedText: "Forgot your password?" },
  "/sign-up": { isSignedIn: false, expectedText: `data sharing with ${institution.name}` },
  "/transactions": { expectedText: transaction.description },
  "/transactions/[id]": { id: transaction.id, expectedText: transaction.description },
  "/welcome": { isSignedIn: false, expectedText: `customers of ${institution.name}` },
};

/** Charts render only once they have a width. */
async function expectLoadedScreen(expectedText) {
  await emitLayout(screen.queryAllByRole("img"));

  expect(screen.getAllByText(expectedText, { exact: false })).not.toHaveLength(0);
  expect(screen.queryAllByLabelText("Loading").length).toBe(0);
}

test("every route file has a test case", () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(listRoutePatterns().sort());
});

test.each(Object.entries(ROUTE_CASES))("%s renders its content", async (pattern, routeCase) => {
  const { id, path = pattern.replace(/\[\w+\]/, id), expectedText, ...launchOptions } = routeCase;

  await launchApp(path, launchOptions);

  expect(screen.UNSAFE_queryAllByType(loadRouteComponent(pattern)).length).toBe(1);
  await expectLoadedScreen(expectedText);
});

test.each([
  ["auth_failed", authFailedAccount, "The ID or password wasn’t accepted"],
  ["institution_down", institutionDownAccount, "The institution may be down"],
])("Account Detail explains %s", async (_syncState, { id }, expectedText) => {
  await launchApp(`/accounts/${id}`);

  await expectLoadedScreen(expectedText);
});

test("Analysis renders the asset graph", async () => {
  await launchApp("/analysis");

  fireEvent.press(screen.getByRole("radio", { name: "Assets" }));
  await waitForIdle();

  await expectLoadedScreen("¥900,000");
});

test("Notification Settings renders the premium controls", async () => {
  const getAlertSettings = { ...DEFAULT_RESPONSES.getAlertSettings, newTxPush: true };

  await launchApp("/settings/notifications", {
    responses: { getSubscription: { subscription }, getAlertSettings },
  });

  await expectLoadedScreen("Show amount and merchant");
});

test.each([
  ["en", "1 account has stopped syncing"],
  ["ja", /^1件の口座/],
])(
  "a count of one is translated to %s without Intl.PluralRules",
  async (language, expectedText) => {
    await launchApp("/", { language });

    await expectLoadedScreen(expectedText);
  },
);
