import { emitBillingChange } from "../adapters/billing";
import { clock } from "../adapters/clock";
import { getSignedInUserId } from "../dev-app";
import { sendControl, useControlData, usePanelAction } from "./controls";
import { PanelSection } from "./PanelSection";

const DAY_MS = 86_400_000;

const SUBSCRIPTION_STATES = [
  { label: "Active", status: "active", remainingDays: 30, autoRenew: true },
  { label: "Not renewing", status: "active", remainingDays: 1, autoRenew: false },
  { label: "Grace", status: "grace", remainingDays: 16, autoRenew: true },
  { label: "Expired", status: "expired", remainingDays: 0, autoRenew: false },
  { label: "Revoked", status: "revoked", remainingDays: 0, autoRenew: false },
];

const PURCHASE_OUTCOMES = {
  success: "Succeeds",
  canceled: "Is cancelled",
  pending: "Stays pending",
  refused: "Is refused",
  unavailable: "Cannot connect",
};

export function SubscriptionSection() {
  const nextPurchase = useControlData<{ outcome: string }>("/store/next-purchase");
  const storeState = useControlData<{ failure: string | null }>("/store/failure");
  const action = usePanelAction();

  async function setSubscription({
    label,
    remainingDays,
    ...state
  }: (typeof SUBSCRIPTION_STATES)[number]) {
    const userId = getSignedInUserId();
    if (userId === undefined) throw new Error("Sign in first.");
    const expiresAt = clock.now().getTime() + remainingDays * DAY_MS;
    await sendControl("PUT", `/store/customers/${userId}/subscription`, { ...state, expiresAt });
    emitBillingChange();
    return `The store now reports: ${label}.`;
  }

  function updateStore(path: string, body: object) {
    action.mutate(() => sendControl("PUT", path, body).then(() => "Updated the store."));
  }

  return (
    <PanelSection title="Stand-in store" action={action}>
      <p>Sets the signed-in user’s subscription. Active also approves a pending purchase.</p>
      <div className="row">
        {SUBSCRIPTION_STATES.map((state) => (
          <button key={state.label} onClick={() => action.mutate(() => setSubscription(state))}>
            {state.label}
          </button>
        ))}
      </div>
      <div className="row">
        <label>
          Next purchase
          <select
            value={nextPurchase?.outcome ?? "success"}
            onChange={({ target }) =>
              updateStore("/store/next-purchase", { outcome: target.value })
            }
          >
            {Object.entries(PURCHASE_OUTCOMES).map(([outcome, label]) => (
              <option key={outcome} value={outcome}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <label>
          Store’s server
          <select
            value={storeState?.failure ?? ""}
            onChange={({ target }) =>
              updateStore("/store/failure", { failure: target.value || null })
            }
          >
            <option value="">Reachable</option>
            <option value="outage">Down</option>
          </select>
        </label>
      </div>
    </PanelSection>
  );
}
