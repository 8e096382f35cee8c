import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { DiscardWorkSheet } from '../../components/DiscardWorkSheet.js';
import { describeUnsyncedWork } from '../../domain/unsyncedWork.js';
import { useCommand } from '../../hooks/useCommand.js';
import { cancelAccountSwitch, confirmAccountSwitch, selectSession } from '../../store/session.js';
import { useUnsyncedWork } from '../../store/syncItems.js';

/** Another user signed in while the phone holds unsynced work. Only its amount is shown. */
export function AccountConflict() {
  const dispatch = useDispatch();
  const { user, newUser } = useSelector(selectSession);
  const unsyncedWork = useUnsyncedWork();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [switchAccount, isSwitching] = useCommand(
    confirmAccountSwitch,
    'The phone could not be cleared. Try again.',
  );

  if (!unsyncedWork) return null;
  const work = describeUnsyncedWork(unsyncedWork);
  return (
    <>
      <Banner
        icon="warning-outline"
        message={`This phone holds unsynced work by ${user.email}: ${work}. Only they can sync it.`}
      />
      <Button label="Switch back" onPress={() => dispatch(cancelAccountSwitch())} />
      <Button variant="danger" label="Discard their work" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <DiscardWorkSheet
          unsyncedWork={unsyncedWork}
          title="Discard their work?"
          message={`Continuing as ${newUser.email} removes ${work} from this phone.`}
          continueLabel="Continue anyway"
          discardLabel="Delete and continue"
          isDiscarding={isSwitching}
          onDiscard={() => switchAccount()}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
