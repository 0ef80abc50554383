import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui";
import { useOpenPage } from "@/hooks/useOpenPage";

const LEGAL_PAGE_NAMES = ["terms", "privacy"] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return (
    <View style={styles.links}>
      {LEGAL_PAGE_NAMES.map((pageName) => (
        <Button
          key={pageName}
          label={t(`support.pages.${pageName}`)}
          variant="text"
          isCompact
          onPress={() => openPage(pageName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
