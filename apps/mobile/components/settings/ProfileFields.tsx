import {
  ageBandSchema,
  incomeBandSchema,
  MAX_HOUSEHOLD_SIZE,
  regionSchema,
  type User,
} from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/ui";

const HOUSEHOLD_SIZES = Array.from({ length: MAX_HOUSEHOLD_SIZE }, (_, index) => index + 1);

export type HouseholdProfile = Pick<User, "householdSize" | "ageBand" | "incomeBand" | "region">;

interface ProfileFieldsProps {
  profile: HouseholdProfile;
  onChange: (change: Partial<HouseholdProfile>) => void;
}

/** The four questions about the household. Each answer is optional. */
export function ProfileFields({ profile, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation();

  function listOptions<Value>(values: Value[], getLabel: (value: Value) => string) {
    const answers = values.map((value) => ({ value, label: getLabel(value) }));
    return [{ value: null, label: t("common.notSelected") }, ...answers];
  }

  return (
    <>
      <SelectField
        label={t("profile.householdSize")}
        options={listOptions(HOUSEHOLD_SIZES, (count) => t("profile.personCount", { count }))}
        value={profile.householdSize}
        onChange={(householdSize) => onChange({ householdSize })}
      />
      <SelectField
        label={t("profile.ageBand")}
        options={listOptions(ageBandSchema.options, (band) => t(`profile.ageBands.${band}`))}
        value={profile.ageBand}
        onChange={(ageBand) => onChange({ ageBand })}
      />
      <SelectField
        label={t("profile.incomeBand")}
        options={listOptions(incomeBandSchema.options, (band) => t(`profile.incomeBands.${band}`))}
        value={profile.incomeBand}
        onChange={(incomeBand) => onChange({ incomeBand })}
      />
      <SelectField
        label={t("profile.region")}
        options={listOptions(regionSchema.options, (region) => t(`profile.regions.${region}`))}
        value={profile.region}
        onChange={(region) => onChange({ region })}
      />
    </>
  );
}
