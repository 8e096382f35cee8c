import { ScrollView, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Icon } from '../../components/Icon.js';
import { PlanThumbnail } from '../../components/PlanThumbnail.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { formatCount } from '../../domain/text.js';
import { createStylesHook } from '../../styles/theme.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { SheetTitle } from './SheetTitle.js';

function LevelRow({ floorPlan, observationCount, isSelected, onPress }) {
  const styles = useStyles();
  const details = [formatCount(observationCount, 'observation')];
  if (!floorPlan.localPath) details.push('Not downloaded');
  return (
    <Touchable
      role="radio"
      label={[floorPlan.levelLabel, ...details].join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <PlanThumbnail floorPlan={floorPlan} width={72} height={52} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isSelected ? 'primaryText' : 'text'}>
          {floorPlan.levelLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark" size={22} color="primaryText" />}
    </Touchable>
  );
}

export function LevelSheet({ level, onClose }) {
  const { floorPlan: currentPlan, floorPlans, observations, onSelectPlan } = level;
  const countObservations = (id) => observations.filter((row) => row.floorPlanId === id).length;

  function selectPlan(floorPlanId) {
    onClose();
    onSelectPlan(floorPlanId);
  }

  return (
    <BottomSheet label="Levels" onClose={onClose}>
      <SheetTitle title="Levels" closeLabel="Close levels" onClose={onClose} />
      <ScrollView>
        <View role="radiogroup" aria-label="Levels">
          {floorPlans.map((floorPlan) => (
            <LevelRow
              key={floorPlan.id}
              floorPlan={floorPlan}
              observationCount={countObservations(floorPlan.id)}
              isSelected={floorPlan.id === currentPlan.id}
              onPress={() => selectPlan(floorPlan.id)}
            />
          ))}
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
  },
  selectedRow: { backgroundColor: colors.primarySubtle },
  thumbnail: { borderRadius: SPACING.sm, borderWidth: 1, borderColor: colors.border },
  texts: { flex: 1 },
}));
