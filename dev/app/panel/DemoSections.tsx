import type { SignedIn } from "@tsuzuri/shared";
import { setPermission } from "../adapters/notifications/system";
import { devApp } from "../dev-app";
import { sendControl, useControlData, usePanelAction } from "./controls";
import { OfferSection } from "./OfferSection";
import { PanelSection } from "./PanelSection";

interface Household {
  id: string;
  label: string;
}

interface DemoData {
  households: Household[];
  password: string;
  trialLogins: { loginId: string; note: string }[];
  bankPassword: string;
}

export function DemoSections({ onSignedIn }: { onSignedIn: () => void }) {
  const demo = useControlData<DemoData>("/demo");
  const action = usePanelAction();
  if (!demo) return null;

  const signIn = async ({ id }: Household) => {
    const signedIn = await sendControl<SignedIn>("POST", `/demo/households/${id}/sessions`);
    // The premium household has push on, so its phone has already allowed notifications.
    if (signedIn.user.plan === "premium") setPermission("granted");
    await devApp.runtime.sessionManager.start(signedIn);
    onSignedIn();
    return `Signed in as ${signedIn.user.email}, password ${demo.password}`;
  };

  return (
    <>
      <PanelSection title="Sign in as a demo household" action={action}>
        <div className="row">
          {demo.households.map((household) => (
            <button
              key={household.id}
              className="primary"
              onClick={() => action.mutate(() => signIn(household))}
            >
              {household.label}
            </button>
          ))}
        </div>
      </PanelSection>
      <PanelSection title="Bank logins to try">
        <p>
          The password is <code>{demo.bankPassword}</code>. Any other is rejected.
        </p>
        <dl>
          {demo.trialLogins.map(({ loginId, note }) => (
            <div key={loginId}>
              <dt>
                <code>{loginId}</code>
              </dt>
              <dd>{note}</dd>
            </div>
          ))}
        </dl>
      </PanelSection>
      <OfferSection />
    </>
  );
}
