export { NotificationSettingsScreen as default } from "@/components/notification-settings/NotificationSettingsScreen";
