import { formatSignedYen, parseTypedYen } from "@tsuzuri/shared";
import { useState } from "react";
import { sendControl, syncLinkedAccounts, useControlData, usePanelAction } from "./controls";
import { PanelSection } from "./PanelSection";

const BANK_STATES = {
  ok: "Working",
  maintenance: "Under maintenance",
  needs_otp: "Asks for a one-time code",
  password_expired: "Password expired",
  notice: "Shows a notice",
};
const CHANGED_PASSWORD = "changed-pass";

interface BankLogin {
  loginId: string;
  state: string;
}

export function BankSection() {
  const logins = useControlData<{ items: BankLogin[] }>("/bank/logins")?.items ?? [];
  const action = usePanelAction();
  const [loginId, setLoginId] = useState("sato-bank");
  const [amountText, setAmountText] = useState("-1,280");
  const [description, setDescription] = useState("セブン－イレブン");
  const loginPath = `/bank/logins/${encodeURIComponent(loginId)}`;

  async function appendTransaction() {
    const amount = parseTypedYen(amountText);
    if (!amount) throw new Error("Enter whole yen, negative for an outflow.");
    await sendControl("POST", `${loginPath}/transactions`, { amount, description });
    await syncLinkedAccounts();
    return `Posted ${formatSignedYen(amount)} to ${loginId}.`;
  }

  async function updateLogin(changes: { state: string } | { password: string }) {
    await sendControl("PATCH", loginPath, changes);
    await syncLinkedAccounts();
    return "password" in changes
      ? `The password of ${loginId} is now ${changes.password}`
      : `Updated ${loginId}.`;
  }

  return (
    <PanelSection title="Stand-in bank" action={action}>
      <p>Each change moves the clock five minutes and syncs the signed-in user.</p>
      <div className="row">
        <label>
          Bank login
          <select value={loginId} onChange={(event) => setLoginId(event.target.value)}>
            {logins.map((login) => (
              <option key={login.loginId}>{login.loginId}</option>
            ))}
          </select>
        </label>
        <label>
          Site state
          <select
            value={logins.find((login) => login.loginId === loginId)?.state ?? "ok"}
            onChange={({ target: { value } }) => action.mutate(() => updateLogin({ state: value }))}
          >
            {Object.entries(BANK_STATES).map(([state, label]) => (
              <option key={state} value={state}>
                {label}
              </option>
            ))}
          </select>
        </label>
      </div>
      <div className="row">
        <label>
          Yen
          <input value={amountText} onChange={(event) => setAmountText(event.target.value)} />
        </label>
        <label>
          Statement text
          <input value={description} onChange={(event) => setDescription(event.target.value)} />
        </label>
      </div>
      <div className="row">
        <button onClick={() => action.mutate(appendTransaction)}>Post transaction</button>
        <button onClick={() => action.mutate(() => updateLogin({ password: CHANGED_PASSWORD }))}>
          Reject stored password
        </button>
      </div>
    </PanelSection>
  );
}
