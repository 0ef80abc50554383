import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
} from "react-native";
import { launchApp, pressButton, typeText, waitForIdle } from "./support/app";
import {
  emitLayout,
  hideKeyboard,
  KEYBOARD_HEIGHT,
  SAFE_AREA_INSETS,
  showKeyboard,
} from "./support/device";
import { account, institution, transaction } from "./support/household";

const SIGNED_OUT = { isSignedIn: false };

/** Android delivers the press to the top modal if there is one, and otherwise to `BackHandler`. */
async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit("hardwareBackPress");
  });
  await waitForIdle();
}

const pressBack = Platform.select({ android: pressAndroidBack, ios: () => pressButton("Back") });
const closeSheet = Platform.select({ android: pressAndroidBack, ios: () => pressButton("Close") });

async function expectTopViewToAvoidKeyboard() {
  const avoidingView = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType("View");
  await emitLayout([avoidingView]);

  await showKeyboard();

  expect(avoidingView).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - SAFE_AREA_INSETS.bottom });
}

async function openCategoryNameSheet() {
  await launchApp("/categories");
  await pressButton("Add a category");
}

describe("keyboard", () => {
  afterEach(hideKeyboard);

  test.each([
    { path: "/sign-up", options: SIGNED_OUT },
    { path: `/accounts/new/${institution.id}` },
    { path: `/transactions/${transaction.id}` },
  ])("$path stays above it", async ({ path, options }) => {
    await launchApp(path, options);

    await expectTopViewToAvoidKeyboard();
  });

  test("a sheet stays above it", async () => {
    await openCategoryNameSheet();

    await expectTopViewToAvoidKeyboard();
  });

  test("a covered input is scrolled into view", async () => {
    await launchApp("/sign-up", SIGNED_OUT);
    const createNativeView = (y, height) => ({
      measureInWindow: (callback) => callback(0, y, 390, height),
    });
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1).instance;
    scrollView.getNativeScrollRef = () => createNativeView(100, 300);
    const focusEvent = { target: createNativeView(500, 48), stopPropagation() {} };

    fireEvent(screen.getByText("Password"), "focus", focusEvent);
    await showKeyboard();

    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 180 });
  });

  test("a backdrop tap hides it and leaves the sheet open", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await openCategoryNameSheet();
    await showKeyboard();

    fireEvent.press(screen.getByTestId("backdrop", { includeHiddenElements: true }));

    expect(dismissKeyboard).toHaveBeenCalled();
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(1);
  });
});

describe("back", () => {
  test("asks before discarding input", async () => {
    await launchApp("/sign-up", SIGNED_OUT);
    await typeText("Email address", "hana@example.com");

    await pressBack();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test.each([
    {
      path: "/sign-in",
      options: SIGNED_OUT,
      labels: ["Email address", "Password"],
      submitLabel: "Sign in",
    },
    {
      path: "/reset-password",
      options: SIGNED_OUT,
      labels: ["Email address"],
      submitLabel: "Send code",
    },
    {
      path: "/settings/email",
      labels: ["New email address", "Password"],
      submitLabel: "Send code",
    },
  ])(
    "returns from the code step of $path to its input",
    async ({ path, options, labels, submitLabel }) => {
      await launchApp(path, options);
      for (const label of labels) await typeText(label, "new@example.com");
      await pressButton(submitLabel);
      expect(screen.getByLabelText("Verification code")).toBeOnTheScreen();

      await pressBack();

      expect(screen.getByLabelText(labels[0])).toHaveDisplayValue("new@example.com");
    },
  );

  if (Platform.OS === "android") {
    test("closes a sheet and stays on its screen", async () => {
      await openCategoryNameSheet();

      await pressAndroidBack();

      expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
      expect(screen.getByRole("heading", { name: "Categories" })).toBeOnTheScreen();
    });

    test("closes the ledger search and stays on the tab", async () => {
      await launchApp("/transactions?mode=search");

      await pressAndroidBack();

      expect(screen.getByLabelText("Search transactions")).toBeOnTheScreen();
    });
  }
});

describe("sheets", () => {
  test("a sheet does not cover a screen that opens later", async () => {
    await openCategoryNameSheet();

    act(() => router.push("/notices"));
    await waitForIdle();

    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
  });

  if (Platform.OS === "ios") {
    test("a sheet is presented only after the one that it replaces has gone", async () => {
      await launchApp(`/transactions/${transaction.id}`);
      await pressButton("Category: Food");

      fireEvent.press(screen.getByRole("button", { name: "Add a category" }));

      expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
      await waitForIdle();
      expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(true);
    });
  }
});

describe.each([
  { path: "/categories", buttonName: "Add a category", fieldLabel: "Name" },
  { path: `/accounts/${account.id}`, buttonName: "Rename", fieldLabel: "Account name" },
  { path: "/budget", buttonName: /Food/, fieldLabel: "Monthly budget" },
])("closing a sheet with typed text in $fieldLabel", ({ path, buttonName, fieldLabel }) => {
  beforeEach(async () => {
    await launchApp(path);
    await pressButton(buttonName);
    await typeText(fieldLabel, "4321");
    await closeSheet();
  });

  test("keeps the text if the user continues editing", async () => {
    await pressButton("Keep editing");

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue("4321");
  });

  test("closes the sheet if the user discards the text", async () => {
    await pressButton("Discard");

    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
  });
});

describe("full storage", () => {
  async function saveEntryToFullStorage() {
    const server = await launchApp("/entry/new");
    await typeText("Amount", "1200");
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
    await pressButton("Save");
    return server;
  }

  test("Quick Entry shows the failure and keeps the input", async () => {
    await saveEntryToFullStorage();

    expect(screen.getByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("¥1,200");
  });

  test("saving again sends the entry once", async () => {
    const server = await saveEntryToFullStorage();

    await pressButton("Save");

    expect(server.listRequests("createTransaction")).toMatchObject([{ body: { amount: -1200 } }]);
  });
});
