import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconText } from '../../components/IconText.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { formatCount, formatCounts } from '../../domain/text.js';
import { SPACING } from '../../styles/tokens.js';

// Multiplied by the font scale, so that the cards stack before a title would break inside its word.
const MIN_CARD_WIDTH = 120;

function CountCard({ count, noun, title }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      role="group"
      aria-label={formatCount(count, `pending ${noun}`)}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <Text variant="heading">{count}</Text>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
    </Card>
  );
}

export function PendingCounts({ unsyncedWork }) {
  const { observationCount, photoCount, draftPhotoCount, statusCount, deletionRequestCount } =
    unsyncedWork;
  const otherChanges = formatCounts({
    'status change': statusCount,
    'data deletion request': deletionRequestCount,
  });
  return (
    <>
      <SectionHeader title="Waiting to upload" />
      <View style={styles.row}>
        <CountCard count={observationCount} noun="observation" title="Observations" />
        <CountCard count={photoCount} noun="photo" title="Photos" />
      </View>
      {otherChanges !== '' && (
        <View style={styles.note}>
          <IconText icon="flag-outline">{otherChanges} to send</IconText>
        </View>
      )}
      {draftPhotoCount > 0 && (
        <View style={styles.note}>
          <IconText icon="camera-outline">
            {formatCount(draftPhotoCount, 'photo')} will upload once you save the observation.
          </IconText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, padding: 14 },
  note: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
