import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '@/hooks/useNotifications';
import { Icon } from '@/kit/Icon';
import { colors, fonts, sizes, typography } from '@/theme';

const BAR_HEIGHT = 58;
const MOST_COUNTED = 99;

const tabOptions = (title, icon) => ({
  title,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={22} color={color} />
  ),
});

export default function TabsLayout() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const margin = Math.max(0, useWindowDimensions().width - sizes.content) / 2;
  const count = useUnreadCount();
  const unread = count > 0 && {
    tabBarBadge: count > MOST_COUNTED ? `${MOST_COUNTED}+` : count,
    tabBarBadgeStyle: styles.count,
    tabBarAccessibilityLabel: t('notifications.titleWithCount', { count }),
  };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.faint,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tiny,
        tabBarStyle: [
          styles.bar,
          { height: BAR_HEIGHT + bottom },
          margin > 0 && { paddingHorizontal: margin },
        ],
      }}
    >
      <Tabs.Screen name="index" options={tabOptions(t('projects.title'), 'home')} />
      <Tabs.Screen
        name="notifications"
        options={{ ...tabOptions(t('notifications.title'), 'notifications'), ...unread }}
      />
      <Tabs.Screen name="profile" options={tabOptions(t('profile.title'), 'person')} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.line },
  count: { ...fonts.bold, color: colors.text, backgroundColor: colors.accent },
});
