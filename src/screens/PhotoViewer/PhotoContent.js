import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DrawingLayer } from '../../components/Drawing/DrawingLayer.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Text } from '../../components/Text.js';
import { ViewportImage } from '../../components/Viewport/ViewportImage.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';
import { FIXED_COLORS, SPACING } from '../../styles/tokens.js';

const NOTICES = {
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'neutral',
    title: 'Photo not downloaded',
    message: 'It is safe on the server, and appears here as soon as you’re connected.',
  },
  sessionExpired: {
    icon: 'lock-closed-outline',
    tone: 'neutral',
    title: 'Photo not downloaded',
    message: 'It is safe on the server. Sign in again on the Sync tab to see it.',
  },
  downloadFailed: {
    icon: 'cloud-download-outline',
    tone: 'warning',
    title: 'The download failed',
    message: 'Check your connection and the free space on this phone, then try again.',
  },
  lost: {
    icon: 'image-outline',
    tone: 'danger',
    title: 'This photo is missing',
    message: 'Its file left this phone before it could upload. Delete it and take it again.',
  },
};

/** The layers of the viewer's viewport: the photo with `shapes`, or the reason it is absent. */
export function PhotoContent({ photo, availability, shapes }) {
  const { files } = useServices();
  const notice = NOTICES[availability];
  useAnnouncement(notice?.title);

  if (notice) return <EmptyState {...notice} />;
  if (availability === 'downloading') {
    return (
      <View style={styles.progress}>
        <ActivityIndicator color={FIXED_COLORS.white} aria-hidden />
        <Text variant="label">Downloading photo…</Text>
      </View>
    );
  }
  return (
    <>
      <ViewportImage uri={files.getUri(photo.localPath)} />
      <DrawingLayer shapes={shapes} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
