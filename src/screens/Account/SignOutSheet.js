import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { DiscardWorkSheet } from '../../components/DiscardWorkSheet.js';
import { describeUnsyncedWork, getPendingCount } from '../../domain/unsyncedWork.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useSyncNow } from '../../hooks/useSyncNow.js';
import { selectSession, signOut } from '../../store/session.js';

function getWarningTitle(pendingCount) {
  if (pendingCount === 0) return 'You have unsaved drafts';
  return pendingCount === 1 ? '1 change is not synced' : `${pendingCount} changes are not synced`;
}

export function SignOutSheet({ unsyncedWork, onClose }) {
  const navigation = useNavigation();
  const { isErased } = useSelector(selectSession);
  const [startSync] = useSyncNow();
  const [runSignOut, isSigningOut] = useCommand(signOut, 'Signing out did not work. Try again.');
  const work = describeUnsyncedWork(unsyncedWork);
  const pendingCount = getPendingCount(unsyncedWork);

  function showUnsyncedWork() {
    onClose();
    navigation.navigate('Sync');
    startSync();
  }

  // A sync can empty or fill `unsyncedWork` while the sheet is open, so one sheet shows both cases.
  const label = isErased ? 'Clear this phone' : 'Sign out';
  const noWorkStep = {
    icon: 'log-out-outline',
    tone: 'primary',
    title: `${label}?`,
    message:
      'Nothing is waiting to sync. Assignments, plans and photos are removed from this phone.',
    actions: [{ variant: 'danger', label, isBusy: isSigningOut, onPress: () => runSignOut() }],
  };

  const safeLabel = pendingCount > 0 ? 'Sync first' : 'Review drafts';
  return (
    <DiscardWorkSheet
      unsyncedWork={unsyncedWork}
      title={getWarningTitle(pendingCount)}
      message={`Signing out removes ${work} from this phone. This cannot be undone.`}
      safeAction={!isErased && { label: safeLabel, onPress: showUnsyncedWork }}
      continueLabel="Sign out anyway"
      discardLabel="Delete and sign out"
      noWorkStep={noWorkStep}
      isDiscarding={isSigningOut}
      onDiscard={() => runSignOut()}
      onCancel={onClose}
    />
  );
}
