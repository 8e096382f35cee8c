import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { PhotoNotice } from '../../components/Photo/PhotoNotice.js';
import { Text } from '../../components/Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { DARK_COLORS, FIXED_COLORS, SPACING } from '../../styles/tokens.js';
import { ShutterBar } from './ShutterBar.js';
import { useCapture } from './useCapture.js';

// iOS crops the photo to the shape of the preview, so the preview keeps the sensor's shape.
const PREVIEW_ASPECT_RATIO = 3 / 4;
const CAPTURE_FAILURE_MESSAGE =
  'The photo was not saved. Try again, and check the free space on this phone.';

function ProgressOverlay({ label }) {
  return (
    <View style={styles.overlay}>
      <ActivityIndicator color={FIXED_COLORS.white} aria-hidden />
      <Text variant="label">{label}</Text>
    </View>
  );
}

/** The live camera and its shutter. The camera runs for as long as this is mounted. */
export function Viewfinder({ observationId, flash }) {
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [capturePhoto, captureStatus] = useCapture(observationId);
  const [previewWidth, setPreviewWidth] = useState(useWindowDimensions().width);
  useAnnouncement(captureStatus === 'failed' && CAPTURE_FAILURE_MESSAGE);

  function fitPreview({ nativeEvent: { layout } }) {
    setPreviewWidth(Math.min(layout.width, layout.height * PREVIEW_ASPECT_RATIO));
  }

  if (cameraStatus === 'failed') {
    return (
      <PhotoNotice
        icon="camera-outline"
        tone="warning"
        title="The camera could not start"
        message="Another app may be using it. Close that app, then try again."
        actions={[{ label: 'Try again', onPress: () => setCameraStatus('starting') }]}
      />
    );
  }

  return (
    <>
      <View style={styles.previewArea} onLayout={fitPreview}>
        <View style={[styles.preview, { width: previewWidth }]}>
          <CameraView
            ref={cameraRef}
            flash={flash}
            ratio="4:3"
            // A phone held sideways takes a landscape photo. Android does this without being asked.
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setCameraStatus('ready')}
            onMountError={() => setCameraStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
          {cameraStatus === 'starting' && <ProgressOverlay label="Starting camera…" />}
          {captureStatus === 'saving' && <ProgressOverlay label="Hold still. Saving photo…" />}
          {captureStatus === 'failed' && (
            <Banner
              icon="alert-circle"
              tone="danger"
              message={CAPTURE_FAILURE_MESSAGE}
              style={styles.failure}
            />
          )}
        </View>
      </View>
      <ShutterBar
        observationId={observationId}
        isEnabled={cameraStatus === 'ready' && captureStatus !== 'saving'}
        onCapture={() => capturePhoto(cameraRef.current)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  previewArea: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  preview: {
    aspectRatio: PREVIEW_ASPECT_RATIO,
    justifyContent: 'flex-end',
    backgroundColor: DARK_COLORS.background,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    backgroundColor: FIXED_COLORS.scrim,
  },
  failure: { margin: SPACING.lg },
});
