import type { InstitutionType } from "@tsuzuri/shared";
import { IconCircle, type IconName } from "@/components/ui";

const ICONS: Record<InstitutionType, IconName> = {
  bank: "business-outline",
  credit_card: "card-outline",
  debit_card: "card-outline",
  emoney: "wallet-outline",
  securities: "trending-up-outline",
  points: "star-outline",
  mobile: "phone-portrait-outline",
  other: "layers-outline",
};

export function InstitutionIcon({ type }: { type: InstitutionType }) {
  return <IconCircle name={ICONS[type]} />;
}
