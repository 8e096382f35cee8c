import { ScrollView, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { NumberBadge } from '../../components/NumberBadge.js';
import { PhotoThumbnail } from '../../components/Photo/PhotoThumbnail.js';
import { Text } from '../../components/Text.js';
import { formatDateTime } from '../../domain/dates.js';
import { SEVERITY_LABELS } from '../../domain/severity.js';
import { formatCount } from '../../domain/text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useObservation } from '../../store/observations.js';
import { usePhotos } from '../../store/photos.js';
import { SPACING } from '../../styles/tokens.js';
import { PreviewSheet } from './PreviewSheet.js';
import { SheetTitle } from './SheetTitle.js';

const SEVERITY_TONES = { low: 'primary', medium: 'warning', high: 'danger' };
const THUMBNAIL_SIZE = 72;
const THUMBNAIL_COUNT = 2;

const capitalizeText = (text) => text[0].toUpperCase() + text.slice(1);

function PreviewDetails({ pin }) {
  const nowMs = useNowMs();
  const observation = useObservation(pin.id);
  const photos = usePhotos(pin.id) ?? [];
  const details = [
    observation && capitalizeText(formatDateTime(observation.createdAt, nowMs)),
    photos.length > THUMBNAIL_COUNT && formatCount(photos.length, 'photo'),
  ];
  return (
    <ScrollView contentContainerStyle={styles.details} tabIndex={0}>
      <View style={styles.badges}>
        <Badge tone={SEVERITY_TONES[pin.severity]} label={SEVERITY_LABELS[pin.severity]} />
        {pin.isUnsynced && <Badge tone="warning" icon="cloud-upload-outline" label="Unsynced" />}
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {(pin.firstPhoto || pin.note !== '') && (
        <View style={[styles.content, pin.firstPhoto && { minHeight: THUMBNAIL_SIZE }]}>
          {photos.slice(0, THUMBNAIL_COUNT).map((photo) => (
            <PhotoThumbnail key={photo.id} photo={photo} size={THUMBNAIL_SIZE} />
          ))}
          <Text variant="caption" color="textSecondary" numberOfLines={3} style={styles.note}>
            {pin.note}
          </Text>
        </View>
      )}
    </ScrollView>
  );
}

/** The summary of the selected pin. Without `onAddSimilar` that action is absent. */
export function PinPreview({ pin, isReadOnly, onOpen, onAddSimilar, onClose, ...sheetProps }) {
  useAnnouncement(`Observation ${pin.number}, ${pin.title}`);
  return (
    <PreviewSheet label={`Observation ${pin.number}`} onClose={onClose} {...sheetProps}>
      <SheetTitle
        title={pin.title}
        leading={<NumberBadge number={pin.number} severity={pin.severity} />}
        closeLabel="Close preview"
        onClose={onClose}
      />
      <PreviewDetails pin={pin} />
      <ButtonRow>
        {onAddSimilar && (
          <Button
            variant="secondary"
            icon="copy-outline"
            label="Add similar"
            onPress={onAddSimilar}
          />
        )}
        <Button label={isReadOnly ? 'View' : 'Edit'} onPress={onOpen} />
      </ButtonRow>
    </PreviewSheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  note: { flex: 1 },
});
