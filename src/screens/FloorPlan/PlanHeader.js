import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { OfflineBadge } from '../../components/OfflineBadge.js';
import { StackHeader } from '../../components/StackHeader.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../styles/tokens.js';
import { LevelSheet } from './LevelSheet.js';

/** The level and site. With several plans, the title opens the level switcher. */
export function PlanHeader({ level }) {
  const [isSwitching, setIsSwitching] = useState(false);
  const { levelLabel } = level.floorPlan;
  const { siteName } = level.assignment;

  if (level.floorPlans.length === 1) {
    return <StackHeader title={levelLabel} subtitle={siteName} trailing={<OfflineBadge />} />;
  }
  return (
    <StackHeader trailing={<OfflineBadge />}>
      <Touchable
        label={`${levelLabel}, ${siteName}. Change level`}
        onPress={() => setIsSwitching(true)}
        style={styles.switcher}
      >
        <View style={styles.titleRow}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
            {levelLabel}
          </Text>
          <Icon name="chevron-down" size={16} />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {siteName}
        </Text>
      </Touchable>
      {isSwitching && <LevelSheet level={level} onClose={() => setIsSwitching(false)} />}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  switcher: { justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
