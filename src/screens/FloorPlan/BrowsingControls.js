import { canAddObservation, isReadOnly } from '../../domain/assignmentStatus.js';
import { formatCount } from '../../domain/text.js';
import { SPACING } from '../../styles/tokens.js';
import { PinListSheet } from './PinListSheet.js';
import { PinPreview } from './PinPreview.js';
import { BrowsingToolbar } from './PlanToolbars.js';

function getListTitle({ pins, isGroup }, levelLabel) {
  if (pins.length === 0) return levelLabel;
  return `${formatCount(pins.length, 'pin')} ${isGroup ? 'at this spot' : `on ${levelLabel}`}`;
}

/** What floats over a plan in browsing mode: the toolbar or the selected pin, and the pin list. */
export function BrowsingControls({ level, layout, pinCount, selection, onOpen, onDraw, onPin }) {
  const { assignment, floorPlan } = level;
  const { selectedPin, list } = selection;
  const canAdd = canAddObservation(assignment);

  return (
    <>
      {selectedPin ? (
        <PinPreview
          key={selectedPin.id}
          pin={selectedPin}
          isReadOnly={isReadOnly(assignment)}
          // Any pin can be moved to the centre, so a sheet below the centre never has to cover it.
          maxHeight={layout.height - layout.center[1] - SPACING.md}
          onHeightChange={selection.revealSelectedPin}
          onOpen={() => onOpen(selectedPin.id)}
          onAddSimilar={canAdd ? () => onPin(selectedPin) : undefined}
          onClose={selection.clearSelection}
        />
      ) : (
        <BrowsingToolbar
          assignment={assignment}
          pinCount={pinCount}
          onShowList={selection.showList}
          onDraw={onDraw}
          onPin={() => onPin(null)}
        />
      )}
      {list && (
        <PinListSheet
          title={getListTitle(list, floorPlan.levelLabel)}
          pins={list.pins}
          emptyMessage={
            canAdd
              ? 'Press and hold on the plan, or tap Pin, to add an observation.'
              : 'Nothing was recorded on this level.'
          }
          onSelect={selection.jumpToPin}
          onClose={selection.closeList}
        />
      )}
    </>
  );
}
