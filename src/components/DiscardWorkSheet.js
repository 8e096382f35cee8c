import { useState } from 'react';
import { describeUnsyncedWork } from '../domain/unsyncedWork.js';
import { ConfirmationSheet } from './ConfirmationSheet.js';

/**
 * The two confirmations before a wipe that loses `unsyncedWork`. The first has `title`, `message`
 * and `safeAction`; the second names what is lost and calls `onDiscard`. `noWorkStep` holds
 * the ConfirmationSheet props to show instead while there is nothing to lose.
 */
export function DiscardWorkSheet({
  unsyncedWork,
  title,
  message,
  safeAction,
  continueLabel,
  discardLabel,
  noWorkStep,
  isDiscarding,
  onDiscard,
  onCancel,
}) {
  const [isFinalStep, setIsFinalStep] = useState(false);
  const work = describeUnsyncedWork(unsyncedWork);
  if (!work && noWorkStep) return <ConfirmationSheet {...noWorkStep} onCancel={onCancel} />;

  const discardAction = {
    variant: 'danger',
    label: discardLabel,
    isBusy: isDiscarding,
    onPress: onDiscard,
  };
  const continueAction = {
    variant: 'danger',
    label: continueLabel,
    onPress: () => setIsFinalStep(true),
  };

  // The steps use different positions for their destructive button, so a double tap cannot pass both.
  const step = isFinalStep
    ? {
        icon: 'trash',
        tone: 'danger',
        title: 'Delete this work for good?',
        message: `The office will never receive ${work}. This cannot be undone.`,
        actions: [discardAction, { label: 'Keep the work', onPress: onCancel }],
      }
    : { icon: 'warning', title, message, actions: [safeAction, continueAction].filter(Boolean) };
  return <ConfirmationSheet {...step} onCancel={onCancel} />;
}
