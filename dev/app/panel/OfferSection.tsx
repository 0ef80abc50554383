import { devApp } from "../dev-app";
import { sendControl, usePanelAction } from "./controls";
import { PanelSection } from "./PanelSection";

async function publishSampleOffers() {
  await sendControl("PUT", "/demo/offers");
  await devApp.runtime.queryClient.invalidateQueries();
  return "Published. Offers are at the bottom of Home.";
}

async function deleteAllOffers() {
  await sendControl("DELETE", "/demo/offers");
  await devApp.runtime.queryClient.invalidateQueries();
  return "Deleted. Home has no offers section now.";
}

export function OfferSection() {
  const action = usePanelAction();
  return (
    <PanelSection title="The partner bank’s offers" action={action}>
      <div className="row">
        <button onClick={() => action.mutate(publishSampleOffers)}>Publish samples</button>
        <button onClick={() => action.mutate(deleteAllOffers)}>Delete all</button>
      </div>
    </PanelSection>
  );
}
