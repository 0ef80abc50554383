import type { PageName } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { Icon, ListRow, type IconName } from "@/components/ui";
import { useOpenPage } from "@/hooks/useOpenPage";

interface PageRowProps {
  pageName: Exclude<PageName, "delete-account">;
  icon: IconName;
}

/** A row that opens one of the server's public pages in the browser. */
export function PageRow({ pageName, icon }: PageRowProps) {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return (
    <ListRow
      icon={icon}
      title={t(`support.pages.${pageName}`)}
      accessory={<Icon name="open-outline" size={16} />}
      onPress={() => openPage(pageName)}
    />
  );
}
