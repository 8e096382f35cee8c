import { useCommand } from '../../hooks/useCommand.js';
import { deletePhoto } from '../../store/photos.js';
import { ConfirmationSheet } from '../ConfirmationSheet.js';

/** Deletes the photo once confirmed. `onClose` follows either answer. */
export function DeletePhotoSheet({ photoId, onClose }) {
  const [runDelete, isDeleting] = useCommand(
    deletePhoto,
    'The photo could not be deleted. Try again.',
  );

  async function handleDelete() {
    await runDelete(photoId);
    onClose();
  }

  return (
    <ConfirmationSheet
      icon="trash-outline"
      tone="danger"
      title="Delete this photo?"
      message="It will be removed from the observation and its report. You can’t undo this."
      actions={[
        { label: 'Delete photo', variant: 'danger', isBusy: isDeleting, onPress: handleDelete },
      ]}
      onCancel={onClose}
    />
  );
}
