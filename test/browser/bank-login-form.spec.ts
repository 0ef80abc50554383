import { linkAccount, TEST_INSTITUTION_ID } from "../support/accounts";
import { createBankLogin } from "../support/bank";
import { findSecretForms } from "../support/secret-search";
import { chooseInstitution, fillBankLogin, getButton, submitBankLogin } from "./support/accounts";
import { expect, test } from "./support/fixtures";

const LINK_PATH = `/accounts/new/${TEST_INSTITUTION_ID}`;
const MARKER_LOGIN = { loginId: "marker+id@7f3a9c", password: "marker pass/&=51c8e2" };
const MARKER_WRONG_PASSWORD = "marker wrong/&=b4d706";

/** Records every write as well, so that a value that is later overwritten is still searched. */
function recordStorageWrites() {
  globalThis.storageWrites = [];
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    globalThis.storageWrites.push(key, value);
    setItem.call(this, key, value);
  };
}

async function readBrowserStorage(page) {
  const pageState = await page.evaluate(() =>
    JSON.stringify([globalThis.storageWrites, sessionStorage, history.state]),
  );
  return pageState + JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test("a bank login reaches no storage, URL, console or later page", async ({
  page,
  backend,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(/net::ERR_FAILED/);
  createBankLogin(backend, { ...MARKER_LOGIN, balance: 7_654_321 });
  const observedTexts: string[] = [];
  page.on("request", (request) => observedTexts.push(request.url()));
  page.on("framenavigated", (frame) => observedTexts.push(frame.url()));
  page.on("console", (message) => observedTexts.push(message.text()));
  await page.addInitScript(recordStorageWrites);
  await page.goto(LINK_PATH);

  await page.route(`${backend.apiUrl}/accounts`, (route) =>
    route.request().method() === "POST" ? route.abort() : route.continue(),
  );
  await submitBankLogin(page, MARKER_LOGIN);
  await expect(page.getByText("Can’t reach the server")).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });
  await submitBankLogin(page, { ...MARKER_LOGIN, password: MARKER_WRONG_PASSWORD });
  await getButton(page, "Re-enter login").click();
  await submitBankLogin(page, MARKER_LOGIN);
  await expect.poll(() => readBrowserStorage(page)).toContain("7654321");

  const searchedText = [
    await readBrowserStorage(page),
    await page.content(),
    ...observedTexts,
  ].join();
  expect(findSecretForms(searchedText, [user.token]), "a value known to be stored").not.toEqual([]);
  expect(
    findSecretForms(searchedText, [...Object.values(MARKER_LOGIN), MARKER_WRONG_PASSWORD]),
  ).toEqual([]);
});

test("the form is empty after leaving and returning", async ({ page, user: _user }) => {
  await page.goto("/accounts/new");
  await chooseInstitution(page, "mizuho", "みずほ銀行");
  await fillBankLogin(page, MARKER_LOGIN);

  await getButton(page, "Back").click();
  await getButton(page, "みずほ銀行").click();

  await expect(page.getByLabel("Login ID")).toHaveValue("");
  await expect(page.getByLabel("Login password")).toHaveValue("");
});

test("a card number as the ID is explained and not sent", async ({ page, user: _user }) => {
  const requestMethods: string[] = [];
  page.on("request", (request) => requestMethods.push(request.method()));
  await page.goto("/accounts/new/rakuten-card");

  await submitBankLogin(page, { loginId: "4111 1111 1111 1111", password: "password" });

  await expect(page.getByRole("alert")).toContainText("This looks like a card number");
  expect(requestMethods).not.toContain("POST");
});

test("an ID in the wrong format is refused under the institution's own label", async ({
  page,
  user: _user,
}) => {
  await page.goto("/accounts/new/komorebi-bank");

  await page.getByLabel("Branch and account number").fill("12345");
  await page.getByLabel("Login password").fill("password");
  await getButton(page, "Link account").click();

  await expect(page.getByRole("alert")).toContainText("Check the format (10 digits");
});

test("re-entering warns about a lock-out after the second rejection", async ({
  page,
  backend,
  user,
}) => {
  const { id, bank } = await linkAccount(backend, user, { typedPassword: "wrong-password" });
  await page.goto(`/accounts/${id}/login`);
  await expect(page.getByLabel("Login ID")).toBeVisible();
  await expect(page.getByText("You could be locked out")).toBeHidden();

  await submitBankLogin(page, { ...bank.credentials, password: "wrong-again" });
  await getButton(page, "Re-enter login").click();

  await expect(page.getByText("You could be locked out")).toBeVisible();
});
