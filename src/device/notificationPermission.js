import { Platform } from 'react-native';

// Importing expo-notifications starts native listeners, so it loads on first use.
const loadNotifications = () => import('expo-notifications');

/** Both methods resolve to `granted`, `denied` or `undetermined`. */
export const notificationPermission = {
  async getStatus() {
    const Notifications = await loadNotifications();
    return (await Notifications.getPermissionsAsync()).status;
  },

  async requestPermission() {
    const Notifications = await loadNotifications();
    // Android 13 shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('events', {
        name: 'Club events',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).status;
  },
};
