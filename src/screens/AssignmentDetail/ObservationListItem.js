import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { ObservationRow } from '../../components/ObservationRow.js';
import { PhotoThumbnail } from '../../components/Photo/PhotoThumbnail.js';
import { createStylesHook } from '../../styles/theme.js';
import { CONTENT_COLUMN, RADII, SPACING } from '../../styles/tokens.js';

/** One segment of the card that the observation rows form together. */
export const ObservationListItem = memo(function ObservationListItem({
  assignmentId,
  observation,
  levelLabel,
  isFirst,
  isLast,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: observationId, firstPhoto } = observation;
  return (
    <View style={styles.column}>
      <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
        {!isFirst && <View style={styles.separator} />}
        <ObservationRow
          observation={observation}
          levelLabel={levelLabel}
          trailing={firstPhoto && <PhotoThumbnail photo={firstPhoto} size={44} />}
          onPress={() => navigation.navigate('Observation', { assignmentId, observationId })}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  column: CONTENT_COLUMN,
  segment: {
    paddingHorizontal: SPACING.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  separator: { height: 1, backgroundColor: colors.border },
}));
