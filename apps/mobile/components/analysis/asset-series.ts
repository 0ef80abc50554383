import {
  sumAmounts,
  toEpochDay,
  type AssetPoint,
  type BalancePoint,
  type InstitutionType,
} from "@tsuzuri/shared";
import { INSTITUTION_TYPES } from "@/components/accounts/institution-types";

export function getTypeAssets(point: AssetPoint, type: InstitutionType): number {
  return point.assetsByType?.[type] ?? 0;
}

export function toBalancePoint({ date, assets }: AssetPoint): BalancePoint {
  return { date, balance: assets };
}

export function findNearestPoint(points: AssetPoint[], date: string): AssetPoint | undefined {
  const distances = points.map((point) => Math.abs(toEpochDay(point.date) - toEpochDay(date)));
  return points[distances.indexOf(Math.min(...distances))];
}

/** Returns one band for each type that has assets at any point, from the bottom up. */
export function stackAssetTypes(points: AssetPoint[]) {
  const types = INSTITUTION_TYPES.filter((type) =>
    points.some((point) => getTypeAssets(point, type) > 0),
  );
  return types.map((type, index) => ({
    type,
    data: points.map((point) => {
      const y0 = sumAmounts(types.slice(0, index).map((lower) => getTypeAssets(point, lower)));
      return { x: toEpochDay(point.date), y0, y: y0 + getTypeAssets(point, type) };
    }),
  }));
}
