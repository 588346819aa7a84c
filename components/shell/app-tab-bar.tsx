import * as Haptics from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useUnreadMessageCount } from '@/hooks/messages/use-conversations';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { CountBadge } from '../ui/count-badge';
import { Touchable } from '../ui/touchable';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'schedule', label: 'Schedule', icon: 'calendar-today' },
  { routeName: 'hours', label: 'Hours', icon: 'schedule' },
  { routeName: 'messages', label: 'Messages', icon: 'chat-bubble' },
  { routeName: 'more', label: 'More', icon: 'apps' },
];

export function AppTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unreadMessageCount = useUnreadMessageCount();

  function openTab(routeName: string) {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'onAccent' : 'tabBarInactive';
        const badgeCount = routeName === 'messages' ? unreadMessageCount : 0;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            onPress={() => openTab(routeName)}
            style={styles.tab}
          >
            <View style={styles.content}>
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <AppIcon name={icon} color={color} />
              </View>
              <AppText variant="caption" color={color} numberOfLines={1} isCompact>
                {label}
              </AppText>
              {/* Last, so that the visible text is in the order of aria-label. */}
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <CountBadge count={badgeCount} />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADII.tabBar,
    borderTopRightRadius: RADII.tabBar,
    backgroundColor: colors.tabBar,
    // In the dark theme the bar has the colour of the cards that scroll under it.
    boxShadow: `0 -1px 0 ${colors.separator}`,
  },
  tab: { flex: 1, minHeight: SIZES.tabBar, justifyContent: 'flex-end' },
  content: { alignItems: 'center', gap: SPACING.xs },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  selectedPill: { backgroundColor: colors.accentFill },
  // The ring separates the badge from the selected pill, which has the same colour.
  badge: {
    position: 'absolute',
    top: -8,
    left: '50%',
    marginLeft: 6,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBar,
  },
}));
