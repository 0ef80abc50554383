import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState, Screen } from "@/components/ui";
import { useAppSelector } from "@/store";
import { selectIsSignedIn } from "@/store/selectors";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen>
      <View style={styles.content}>
        <EmptyState
          icon="compass-outline"
          title={t("common.notFound.title")}
          action={{
            label: t("common.notFound.action"),
            onPress: () => router.replace(isSignedIn ? "/" : "/welcome"),
          }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: "center" } });
