import type { Institution } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { InstitutionIcon } from "@/components/accounts/InstitutionIcon";
import { Badge, ListRow } from "@/components/ui";
import { useColors } from "@/hooks/useColors";

export function InstitutionRow({ institution }: { institution: Institution }) {
  const { t } = useTranslation();
  const { id, name, type, linkMethods, isPartner } = institution;
  return (
    <View style={{ backgroundColor: useColors().surface }}>
      <ListRow
        testID="institution-row"
        title={name}
        subtitle={linkMethods.includes("login") ? undefined : t("linking.search.fileOnly")}
        leading={<InstitutionIcon type={type} />}
        onPress={() => router.push(`/accounts/new/${id}`)}
      >
        {isPartner && <Badge tone="info" label={t("linking.search.partner")} />}
      </ListRow>
    </View>
  );
}
