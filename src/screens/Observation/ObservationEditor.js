import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useDispatch } from 'react-redux';
import { FieldList } from '../../components/Form/FieldList.js';
import { PhotoStrip } from '../../components/Photo/PhotoStrip.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import {
  getDraftContent,
  hasDifferentValues,
  parseInputs,
} from '../../domain/observationContent.js';
import { getPlacement } from '../../domain/placement.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useFloorPlans } from '../../store/assignments.js';
import { saveObservation } from '../../store/observations.js';
import { usePhotos } from '../../store/photos.js';
import { showToast } from '../../store/toast.js';
import { CONTENT_COLUMN, SPACING } from '../../styles/tokens.js';
import { LeaveGuard } from './LeaveGuard.js';
import { ObservationHeader } from './ObservationHeader.js';
import { PlacementPreview } from './PlacementPreview.js';
import { RestoredDraftBanner } from './RestoredDraftBanner.js';
import { SaveFooter } from './SaveFooter.js';
import { useDraftStorage } from './useDraftStorage.js';
import { useEditTarget } from './useEditTarget.js';
import { useErrorScroll } from './useErrorScroll.js';
import { useFormExit } from './useFormExit.js';
import { useObservationForm } from './useObservationForm.js';

const SAVE_FAILURE = 'The observation could not be saved. Free some storage and try again.';
/** Room between the caret and the footer for the rest of the input and its error. */
const CARET_MARGIN = 48;

/** `routePlacement` is set by the plan screens and replaces the stored placement. */
export function ObservationEditor({ initialState, routePlacement, showsErrorsInitially }) {
  const { template, content, baseContent, isSaved } = initialState;
  // A draft that opens with a placement was written by the plan screen a moment ago.
  const [isRestored] = useState(initialState.isRestored && !routePlacement);
  const dispatch = useDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [runSave, isSaving] = useCommand(saveObservation, SAVE_FAILURE);
  const exit = useFormExit();
  const target = useEditTarget(initialState, isDeleting);
  const { assignmentId, observationId, isNew } = target;
  const { form, fields, hasEdits } = useObservationForm(initialState);
  const { scrollViewRef, contentRef, scrollRequest, showErrors } = useErrorScroll(form);
  const floorPlans = useFloorPlans(assignmentId) ?? initialState.floorPlans;
  const photos = usePhotos(observationId);

  const placement = useMemo(
    () => getPlacement(routePlacement ?? content),
    [content, routePlacement],
  );
  const floorPlan = floorPlans.find(({ id }) => id === placement.floorPlanId);
  // A pin alone is not worth a draft. The photos of a saved observation are stored at once.
  const draftPhotoCount = isNew ? (photos?.length ?? 0) : 0;
  const hasPlacementEdits = isSaved
    ? hasDifferentValues(placement, baseContent)
    : placement.drawing !== null;
  const hasChanges = hasEdits || hasPlacementEdits || draftPhotoCount > 0;
  const isReadOnly = target.isCompleted || target.isAssignmentRemoved;

  function createEdit(convertInputs) {
    const editedContent = { ...convertInputs(form.getValues(), template), ...placement };
    return { assignmentId, observationId, isNew, content: editedContent };
  }
  const getDraft = () => createEdit(getDraftContent);
  const hasDraftFailed = useDraftStorage({ form, target, placement, hasChanges, getDraft, exit });

  async function saveInputs() {
    const { result: observation } = await runSave(createEdit(parseInputs));
    if (!observation) return false;
    Keyboard.dismiss();
    notificationAsync(NotificationFeedbackType.Success);
    dispatch(showToast(`Observation ${observation.number} saved`));
    return true;
  }

  const validateInputs = useEffectEvent(() => form.handleSubmit(() => {}, showErrors)());
  useEffect(() => {
    if (showsErrorsInitially) validateInputs();
  }, [showsErrorsInitially]);

  const listProps = { control: form.control, isReadOnly, scrollRequest };
  return (
    <Screen>
      <ObservationHeader
        target={target}
        floorPlan={floorPlan}
        placement={placement}
        photoCount={photos?.length ?? 0}
        canDelete={!isNew && !isReadOnly}
        exit={exit}
        onDeletingChange={setIsDeleting}
      />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        disableScrollOnKeyboardHide
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {isRestored && (
            <RestoredDraftBanner target={target} photoCount={draftPhotoCount} exit={exit} />
          )}
          <PlacementPreview
            control={form.control}
            target={target}
            floorPlan={floorPlan}
            placement={placement}
            canEdit={!isReadOnly && floorPlans.length > 0}
          />
          <FieldList fields={fields.summary} {...listProps} />
          <View style={styles.photos}>
            <PhotoStrip
              assignmentId={assignmentId}
              observationId={observationId}
              number={target.number}
              isReadOnly={isReadOnly}
            />
          </View>
          <FieldList fields={fields.note} {...listProps} />
          {fields.answers.length > 0 && (
            <Text variant="label" color="textSecondary" role="heading" style={styles.templateName}>
              {template.name}
            </Text>
          )}
          <FieldList fields={fields.answers} {...listProps} />
        </View>
      </KeyboardAwareScrollView>
      <SaveFooter
        control={form.control}
        target={target}
        hasDraftFailed={hasDraftFailed}
        isSaving={isSaving}
        onSave={() => form.handleSubmit(() => exit.closeAfter(saveInputs), showErrors)()}
        onHeightChange={setFooterHeight}
      />
      <LeaveGuard
        target={target}
        hasChanges={hasChanges}
        photoCount={draftPhotoCount}
        getDraft={getDraft}
        exit={exit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  photos: { marginTop: SPACING.lg },
  templateName: { marginTop: SPACING.xl, marginBottom: -SPACING.xs },
});
