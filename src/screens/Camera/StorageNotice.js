import { useState } from 'react';
import { useSelector } from 'react-redux';
import { PhotoNotice } from '../../components/Photo/PhotoNotice.js';
import { useCommand } from '../../hooks/useCommand.js';
import { selectIsOnline, syncAndFreeStorage } from '../../store/sync.js';

const INITIAL_MESSAGE =
  'Floornote can remove its copies of uploaded photos and of completed plans. They download again when you open them.';
const STILL_LOW_MESSAGE =
  'There is still less than 200 MB free. Delete other files or apps from this phone.';
const OFFLINE_MESSAGE =
  'There is still less than 200 MB free. Connect so that your photos can upload, or delete other files from this phone.';

/** `onCheckStorage` measures the free space again, which closes this notice if there is enough. */
export function StorageNotice({ onCheckStorage, onDismiss }) {
  const isOnline = useSelector(selectIsOnline);
  const [hasFreedStorage, setHasFreedStorage] = useState(false);
  const [runFreeStorage, isFreeing] = useCommand(
    syncAndFreeStorage,
    'Space could not be freed. Try again.',
  );
  const resultMessage = isOnline ? STILL_LOW_MESSAGE : OFFLINE_MESSAGE;

  async function handleFreeStorage() {
    setHasFreedStorage(false);
    const { isSuccess } = await runFreeStorage();
    await onCheckStorage();
    setHasFreedStorage(isSuccess);
  }

  return (
    <PhotoNotice
      icon="server-outline"
      tone="warning"
      title={'Storage low;\nsync and free space.'}
      message={hasFreedStorage ? resultMessage : INITIAL_MESSAGE}
      actions={[
        { label: 'Sync and free space', isBusy: isFreeing, onPress: handleFreeStorage },
        { label: 'Take photo anyway', variant: 'plain', onPress: () => onDismiss() },
      ]}
    />
  );
}
