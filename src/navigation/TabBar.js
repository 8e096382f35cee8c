import { Platform, View } from 'react-native';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { getPendingCount } from '../domain/unsyncedWork.js';
import { useNotifications, useUnsyncedWork } from '../store/syncItems.js';
import { createStylesHook } from '../styles/theme.js';
import { CONTENT_COLUMN, RADII, SEVERITY_COLORS, SPACING } from '../styles/tokens.js';

const TAB_ICONS = { Assignments: 'clipboard', Sync: 'sync', Account: 'person-circle' };
const MAX_BADGE_COUNT = 99;
// iOS has no trait for `tab`, so VoiceOver would read the label as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Counts pending records, and notifications so that they are seen once nothing is pending. */
function useSyncBadgeCount() {
  const unsyncedWork = useUnsyncedWork();
  const notifications = useNotifications();
  return (unsyncedWork && getPendingCount(unsyncedWork)) || (notifications?.length ?? 0);
}

function Tab({ name, isSelected, badgeCount, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      label={badgeCount > 0 ? `${name}, ${badgeCount} waiting` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={26}
          color={color}
        />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <View style={styles.badge}>
              <Text variant="badge" maxFontSizeMultiplier={1.3} style={styles.badgeText}>
                {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
    </Touchable>
  );
}

/** Unlike the library's bar, whose height is fixed, this one grows with the font scale. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const syncBadgeCount = useSyncBadgeCount();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name}
            isSelected={index === state.index}
            badgeCount={name === 'Sync' ? syncBadgeCount : 0}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  badgeAnchor: { position: 'absolute', top: -4, left: 18, width: 48, alignItems: 'flex-start' },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: SEVERITY_COLORS.medium.background,
  },
  badgeText: { color: SEVERITY_COLORS.medium.text },
}));
