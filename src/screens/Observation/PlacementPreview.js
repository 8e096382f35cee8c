import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { PlanCrop } from '../../components/FloorPlan/PlanCrop.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { NO_PLACEMENT } from '../../domain/placement.js';
import { createStylesHook } from '../../styles/theme.js';
import { RADII, SPACING } from '../../styles/tokens.js';

const PIN_PREVIEW_HEIGHT = 120;
const DRAWING_PREVIEW_HEIGHT = 148;

/** The plan around the pin and the drawing. `floorPlan` is undefined without a plan. */
export function PlacementPreview({ control, target, floorPlan, placement, canEdit }) {
  const { assignmentId, observationId, number } = target;
  const styles = useStyles();
  const navigation = useNavigation();
  const severity = useWatch({ control, name: 'severity' });
  const isPinned = floorPlan !== undefined && placement.pinX !== null;

  function openPlan() {
    Keyboard.dismiss();
    navigation.navigate('PlanPlacement', {
      assignmentId,
      observationId,
      number,
      severity,
      placement: isPinned ? placement : NO_PLACEMENT,
    });
  }

  if (!isPinned) {
    return (
      canEdit && (
        <Button
          variant="secondary"
          icon="location-outline"
          label="Pin on a plan"
          onPress={openPlan}
        />
      )
    );
  }

  const crop = (
    <PlanCrop
      floorPlan={floorPlan}
      pinX={placement.pinX}
      pinY={placement.pinY}
      drawing={placement.drawing}
      number={number}
      severity={severity}
      height={placement.drawing ? DRAWING_PREVIEW_HEIGHT : PIN_PREVIEW_HEIGHT}
    />
  );
  if (!canEdit) return <View style={styles.frame}>{crop}</View>;
  return (
    <Touchable label="Edit on plan" onPress={openPlan} style={styles.frame}>
      {crop}
      <View style={placement.drawing ? styles.editBar : styles.editBadge}>
        <Text variant="label" color="primaryText" maxFontSizeMultiplier={1.4}>
          Edit on plan
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // A badge would cover part of the drawing.
  editBar: {
    alignItems: 'center',
    padding: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  editBadge: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
