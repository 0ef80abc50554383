import type { InstitutionType } from "@tsuzuri/shared";
import { TintedIcon, type IconName } from "@/components/ui";
import { useAssetColor } from "@/hooks/useAssetColor";

const ICONS: Record<InstitutionType, IconName> = {
  bank: "business",
  credit_card: "card",
  debit_card: "card",
  emoney: "wallet",
  securities: "trending-up",
  points: "star",
  mobile: "phone-portrait",
  other: "layers",
};

export function InstitutionIcon({ type }: { type: InstitutionType }) {
  const getAssetColor = useAssetColor();
  return <TintedIcon name={ICONS[type]} tint={getAssetColor(type)} />;
}
