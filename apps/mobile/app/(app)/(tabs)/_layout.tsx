import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { TabBar } from "@/components/navigation/TabBar";
import { Icon } from "@/components/ui";

const TABS = [
  { routeName: "index", titleKey: "common.tabs.home", icon: "home" },
  { routeName: "transactions", titleKey: "common.tabs.transactions", icon: "receipt" },
  { routeName: "analysis", titleKey: "common.tabs.analysis", icon: "pie-chart" },
  { routeName: "budget", titleKey: "common.tabs.budget", icon: "flag" },
  { routeName: "accounts", titleKey: "common.tabs.accounts", icon: "wallet" },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused, size }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={size}
                color={focused ? "primary" : "textMuted"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
