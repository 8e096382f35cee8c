import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconText } from '../../components/IconText.js';
import { PlanThumbnail } from '../../components/PlanThumbnail.js';
import { Text } from '../../components/Text.js';
import { describeDueDate } from '../../domain/dates.js';
import { formatCount } from '../../domain/text.js';
import { createStylesHook } from '../../styles/theme.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { getAssignmentBadges } from './getAssignmentBadges.js';

const COVER_SIZE = 64;

function Cover({ assignment }) {
  const styles = useStyles();
  const { coverPlanId, coverThumbnailPath, coverWidthPx, coverHeightPx } = assignment;
  return (
    <PlanThumbnail
      floorPlan={{
        thumbnailPath: coverThumbnailPath,
        widthPx: coverWidthPx,
        heightPx: coverHeightPx,
      }}
      pins={JSON.parse(assignment.serializedCoverPins)}
      width={COVER_SIZE}
      height={COVER_SIZE}
      fit="cover"
      placeholderIcon={coverPlanId ? 'map-outline' : 'business-outline'}
      style={styles.cover}
    />
  );
}

export const AssignmentCard = memo(function AssignmentCard({ assignment, nowMs }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { id, siteName, building, observationCount } = assignment;
  const dueDate = describeDueDate(assignment, nowMs);
  const badges = getAssignmentBadges(assignment);
  const label = [
    siteName,
    building,
    dueDate.label,
    formatCount(observationCount, 'observation'),
    ...badges.map((badge) => badge.label),
  ].join(', ');

  return (
    <Card
      label={label}
      onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: id })}
      style={styles.card}
    >
      <Cover assignment={assignment} />
      <View style={styles.body}>
        <View style={styles.nameRow}>
          <View style={styles.names}>
            <Text variant="rowTitle" numberOfLines={Math.ceil(2 * fontScale)}>
              {siteName}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={Math.ceil(fontScale)}>
              {building}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        <View style={styles.facts}>
          <IconText icon="calendar-outline" isAlert={dueDate.isOverdue}>
            {dueDate.label}
          </IconText>
          <IconText icon="location-outline">{observationCount}</IconText>
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.sm },
  cover: { borderRadius: RADII.input, borderWidth: 1, borderColor: colors.border },
  body: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  names: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 6 },
}));
