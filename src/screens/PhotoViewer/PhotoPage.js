import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DrawingHeader } from '../../components/Drawing/DrawingHeader.js';
import { DrawingToolbar } from '../../components/Drawing/DrawingToolbar.js';
import { DrawingViewport } from '../../components/Drawing/DrawingViewport.js';
import { useDrawingEditor } from '../../components/Drawing/useDrawingEditor.js';
import { IconButton } from '../../components/IconButton.js';
import { DeletePhotoSheet } from '../../components/Photo/DeletePhotoSheet.js';
import { PhotoHeader } from '../../components/Photo/PhotoHeader.js';
import { useProcessingRetry } from '../../components/Photo/useProcessingRetry.js';
import { useViewport } from '../../components/Viewport/useViewport.js';
import { formatDateTime } from '../../domain/dates.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { updatePhotoDrawing } from '../../store/photos.js';
import { PhotoContent } from './PhotoContent.js';
import { usePhotoAvailability } from './usePhotoAvailability.js';
import { ViewerToolbar } from './ViewerToolbar.js';

// The height of a floating toolbar with its margins, so that none covers the photo.
const TOOLBAR_CLEARANCE = 88;

/** One photo, with the header and toolbar for viewing it or for marking it up. */
export function PhotoPage({ photo, title, isReadOnly, onPrevious, onNext }) {
  const nowMs = useNowMs();
  const viewport = useViewport({ widthPx: photo.widthPx, heightPx: photo.heightPx });
  const editor = useDrawingEditor(null);
  const [availability, retryDownload] = usePhotoAvailability(photo);
  const [mode, setMode] = useState('viewing');
  const [runSave, isSaving] = useCommand(
    updatePhotoDrawing,
    'The markup was not saved. Try again.',
  );
  const retryProcessing = useProcessingRetry();
  const isDrawing = mode === 'drawing';
  const resumeViewing = () => setMode('viewing');

  function startMarkup() {
    editor.resetShapes(photo.drawing);
    setMode('drawing');
  }

  async function saveMarkup() {
    const { isSuccess } = await runSave(photo.id, editor.drawing);
    if (isSuccess) resumeViewing();
  }

  function getMainAction() {
    const retryAction = { label: 'Try again', icon: 'refresh' };
    if (availability === 'downloadFailed') return { ...retryAction, onPress: retryDownload };
    if (availability === 'processingFailed') return { ...retryAction, onPress: retryProcessing };
    if (availability === 'processing') return { label: 'Preparing…', isBusy: true };
    if (isReadOnly) return null;
    return {
      label: photo.drawing ? 'Edit markup' : 'Mark up',
      icon: 'pencil',
      isDisabled: availability !== 'ready',
      onPress: startMarkup,
    };
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      color="text"
      label="Delete"
      onPress={() => setMode('deleting')}
    />
  );

  return (
    <>
      {isDrawing ? (
        <DrawingHeader
          title="Mark up photo"
          editor={editor}
          isSaving={isSaving}
          onCancel={resumeViewing}
          onSave={saveMarkup}
        />
      ) : (
        <PhotoHeader
          title={title}
          subtitle={`Taken ${formatDateTime(photo.takenAt, nowMs)}`}
          closeLabel="Close photo"
          trailing={!isReadOnly && deleteButton}
        />
      )}
      <DrawingViewport
        viewport={viewport}
        editor={editor}
        isDrawing={isDrawing}
        label={title}
        onSwipe={(direction) => (direction === 'left' ? onNext : onPrevious)?.()}
        style={styles.viewport}
      >
        <PhotoContent
          photo={photo}
          availability={availability}
          shapes={isDrawing ? null : photo.drawing}
        />
      </DrawingViewport>
      {isDrawing ? (
        <DrawingToolbar editor={editor} />
      ) : (
        <ViewerToolbar action={getMainAction()} onPrevious={onPrevious} onNext={onNext} />
      )}
      {mode === 'deleting' && <DeletePhotoSheet photoId={photo.id} onClose={resumeViewing} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { marginBottom: TOOLBAR_CLEARANCE },
});
