import { toMonth } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useAppSelector } from "@/store";
import { selectUnsentEntries } from "@/store/selectors";

/** An entry that is sent within this time shows no note, so a save does not shift the layout. */
const DISPLAY_DELAY_MS = 1_000;

interface UnsentEntriesNoteProps {
  /** `YYYY-MM` */
  month: string;
  align?: "center";
}

/** States how many unsent entries the totals of `month` omit. Renders nothing without any. */
export function UnsentEntriesNote({ month, align }: UnsentEntriesNoteProps) {
  const { t } = useTranslation();
  const unsentEntries = useAppSelector(selectUnsentEntries);
  const count = unsentEntries.filter(({ entry }) => toMonth(entry.date) === month).length;
  const hasDelayElapsed = useDebouncedValue(count > 0, DISPLAY_DELAY_MS);
  if (count === 0 || !hasDelayElapsed) return null;
  return (
    <Text variant="small" color="warning" align={align}>
      {t("entry.unsent.omitted", { count })}
    </Text>
  );
}
