import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '../../components/ConfirmationSheet.js';
import { formatCount } from '../../domain/text.js';
import { useCommand } from '../../hooks/useCommand.js';
import { saveDraft } from '../../store/drafts.js';
import { useDraftDiscard } from './useDraftDiscard.js';

const KEEP_FAILURE = 'The draft could not be stored. Free some storage and try again.';

function describeChoice({ isNew, number }, photoCount) {
  const draftText = 'A draft stays on this phone and is not sent to the office until you save it.';
  if (!isNew) return `Your changes to observation ${number} are not saved. ${draftText}`;
  if (photoCount === 0) return `This observation is not saved. ${draftText}`;
  return `${draftText} Discarding it also deletes its ${formatCount(photoCount, 'photo')}.`;
}

/** Asks what to do with unsaved changes on the header's Back, Android's back and iOS's swipe. */
export function LeaveGuard({ target, hasChanges, photoCount, getDraft, exit }) {
  const [blockedAction, setBlockedAction] = useState(null);
  const [runKeep] = useCommand(saveDraft, KEEP_FAILURE);
  const runDiscard = useDraftDiscard(target.observationId);

  const needsDecision = hasChanges && !target.isAssignmentRemoved;
  usePreventRemove((needsDecision || exit.isClosing) && !exit.isConfirmed, ({ data }) => {
    if (exit.isClosing) return;
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function leaveAfter(runCommand) {
    setBlockedAction(null);
    exit.closeAfter(async () => (await runCommand()).isSuccess, blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      icon="document-text-outline"
      tone="primary"
      title="Keep as a draft?"
      message={describeChoice(target, photoCount)}
      actions={[
        { label: 'Keep draft', onPress: () => leaveAfter(() => runKeep(getDraft())) },
        { label: 'Discard', variant: 'danger', onPress: () => leaveAfter(runDiscard) },
      ]}
      cancelLabel="Continue editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
