import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ConfirmationSheet } from '../../components/ConfirmationSheet.js';
import { IconButton } from '../../components/IconButton.js';
import { StackHeader } from '../../components/StackHeader.js';
import { formatCount } from '../../domain/text.js';
import { useCommand } from '../../hooks/useCommand.js';
import { deleteObservation } from '../../store/observations.js';
import { showToast } from '../../store/toast.js';
import { SPACING } from '../../styles/tokens.js';

const DELETE_FAILURE = 'The observation could not be deleted. Try again.';

const REGION_NAMES = [
  ['top left', 'top centre', 'top right'],
  ['centre left', 'centre', 'centre right'],
  ['bottom left', 'bottom centre', 'bottom right'],
];

const getRegionIndex = (coordinate) => Math.min(Math.floor(coordinate * 3), 2);

function describePosition(floorPlan, { pinX, pinY }) {
  if (!floorPlan || pinX === null) return 'Not on a plan';
  return `${floorPlan.levelLabel} · ${REGION_NAMES[getRegionIndex(pinY)][getRegionIndex(pinX)]}`;
}

/** The number and position of the observation, and its deletion. */
export function ObservationHeader({
  target,
  floorPlan,
  placement,
  photoCount,
  canDelete,
  exit,
  onDeletingChange,
}) {
  const { observationId, number } = target;
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [runDelete] = useCommand(deleteObservation, DELETE_FAILURE);

  function openConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  async function removeObservation() {
    setIsConfirming(false);
    onDeletingChange(true);
    const { isSuccess } = await runDelete(observationId);
    if (isSuccess) dispatch(showToast(`Observation ${number} deleted`));
    else onDeletingChange(false);
    return isSuccess;
  }

  const subject = photoCount > 0 ? `It and its ${formatCount(photoCount, 'photo')}` : 'It';
  return (
    <>
      <StackHeader
        title={`Observation ${number}`}
        subtitle={describePosition(floorPlan, placement)}
        trailing={
          canDelete && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label="Delete observation"
              onPress={openConfirmation}
              style={styles.deleteButton}
            />
          )
        }
      />
      {isConfirming && canDelete && (
        <ConfirmationSheet
          icon="trash-outline"
          tone="danger"
          title={`Delete observation ${number}?`}
          message={`${subject} will be removed from this phone and from the office’s records. This cannot be undone.`}
          actions={[
            {
              label: 'Delete',
              variant: 'danger',
              onPress: () => exit.closeAfter(removeObservation),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginRight: -SPACING.md } });
