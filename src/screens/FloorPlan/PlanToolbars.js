import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { FloatingToolbar } from '../../components/Viewport/FloatingToolbar.js';
import { canAddObservation, isReadOnly } from '../../domain/assignmentStatus.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { SPACING } from '../../styles/tokens.js';

// From this pin count on, the hint is hidden so that it does not cover the plan.
const MAX_HINTED_PIN_COUNT = 10;

function getBrowsingHint(assignment, pinCount) {
  if (assignment.isUnassigned) return 'No longer assigned to you';
  if (isReadOnly(assignment)) return 'Reopen the assignment to make changes';
  return pinCount < MAX_HINTED_PIN_COUNT ? 'Press and hold to add an observation' : null;
}

export function BrowsingToolbar({ assignment, pinCount, onShowList, onDraw, onPin }) {
  return (
    <FloatingToolbar hint={getBrowsingHint(assignment, pinCount)} style={styles.toolbar}>
      <Button
        variant="plain"
        icon="list"
        label={`${pinCount} on plan`}
        onPress={onShowList}
        style={canAddObservation(assignment) && styles.listButton}
      />
      {canAddObservation(assignment) && (
        <>
          <Button
            variant="secondary"
            icon="pencil"
            label="Draw"
            onPress={onDraw}
            style={styles.action}
          />
          <Button icon="add" label="Pin" onPress={onPin} style={styles.action} />
        </>
      )}
      {isReadOnly(assignment) && (
        <View style={styles.badge}>
          <Badge tone="success" icon="lock-closed-outline" label="Completed" />
        </View>
      )}
    </FloatingToolbar>
  );
}

/** `secondaryAction` holds the Button props of the action beside "Place pin". */
export function PlacingToolbar({
  hint = 'Move the plan under the crosshair',
  secondaryAction,
  onPlace,
}) {
  useAnnouncement(hint);
  return (
    <FloatingToolbar hint={hint}>
      <Button {...secondaryAction} style={styles.action} />
      <Button icon="location" label="Place pin" onPress={onPlace} style={styles.action} />
    </FloatingToolbar>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  // On a narrow screen a long count wraps inside its button, and the toolbar keeps one row.
  listButton: { flexGrow: 2, flexBasis: 104, paddingHorizontal: SPACING.xs },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  badge: { paddingRight: SPACING.sm },
});
