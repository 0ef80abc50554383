import { linkAccount } from "../support/accounts";
import { createGroup } from "../support/groups";
import { addEntry } from "../support/ledger";
import { setSubscription } from "../support/premium";
import { expect, test } from "./support/fixtures";
import { chooseOption, getLedgerRows } from "./support/ledger";

async function openGroupsFromFilter(page) {
  await page.getByRole("button", { name: "Group: " }).click();
  await page.getByRole("button", { name: "Create or edit groups" }).click();
}

test("a new group filters the rows and the totals", async ({ page, backend, user }) => {
  await linkAccount(backend, user, {
    transactions: [{ date: "2027-01-04", amount: -8200, description: "東京電力" }],
  });
  await addEntry(user, { description: "Lunch" });
  await page.goto("/transactions");
  await openGroupsFromFilter(page);
  await page.getByRole("button", { name: "Create a group" }).click();
  await page.getByRole("textbox", { name: "Group name" }).fill("Household");
  await page.getByRole("checkbox", { name: "三菱UFJ銀行" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Groups" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await chooseOption(page, "Group", "Household");

  await expect(getLedgerRows(page)).toHaveText([/東京電力/]);
  await expect(page.getByTestId("month-totals")).toContainText("Spending¥8,200");
});

test("a group needs a name and a member", async ({ page, user: _user }) => {
  await page.goto("/groups/new");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toHaveText([
    "Please fill this in",
    "Choose at least one account, or cash",
  ]);

  await page.getByRole("checkbox", { name: "Cash" }).click();
  await expect(page.getByRole("alert")).toHaveText(["Please fill this in"]);
});

test("an edit shows in the list of groups", async ({ page, user }) => {
  await createGroup(user);
  await page.goto("/groups");
  await page.getByRole("button", { name: "Household" }).click();
  await page.getByRole("textbox", { name: "Group name" }).fill("Pocket money");
  await page.getByRole("checkbox", { name: "Cash" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Pocket money" })).toContainText("Cash");
});

test("deleting the group that is filtered by removes the filter", async ({ page, user }) => {
  const { id } = await createGroup(user);
  await addEntry(user, { description: "Lunch" });
  await page.goto(`/transactions?groupId=${id}`);
  await openGroupsFromFilter(page);
  await page.getByRole("button", { name: "Household No accounts" }).click();
  await page.getByRole("button", { name: "Delete this group" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No groups yet")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(getLedgerRows(page)).toHaveText([/Lunch/]);
});

test("a free user with one group is told the limit", async ({ page, user }) => {
  await createGroup(user);
  await page.goto("/groups");
  await expect(page.getByText("The free plan has one group")).toBeVisible();
  await expect(page.getByRole("button", { name: "Create a group" })).toBeHidden();
});

test("after a downgrade the user chooses the editable group", async ({ page, backend, user }) => {
  await setSubscription(backend, user);
  await createGroup(user, { name: "Household" });
  await createGroup(user, { name: "Personal" });
  await setSubscription(backend, user, { status: "expired" });
  await page.goto("/groups");

  await page.getByRole("button", { name: "Personal" }).click();
  await page.getByRole("button", { name: "Choose this group" }).click();
  await expect(page.getByRole("textbox", { name: "Group name" })).toBeEditable();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Household" })).toContainText("Read-only");
});
