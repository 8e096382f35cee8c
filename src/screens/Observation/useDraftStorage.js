import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { discardUnchangedDraft, saveDraft } from '../../store/drafts.js';

const WRITE_INTERVAL_MS = 300;

/**
 * Keeps the stored draft equal to `getDraft()`: while the inspector types, when the app moves to
 * the background, and on leaving. A new observation has a draft even without changes, because its
 * photos need one, until the form is left. Returns true while the last write has failed.
 */
export function useDraftStorage({ form, target, placement, hasChanges, getDraft, exit }) {
  const { subscribe } = form;
  const { observationId, isNew } = target;
  const dispatch = useDispatch();
  const { appState } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const writeDraft = useEffectEvent(({ isLeaving = false, isSilent = false } = {}) => {
    // A write queued behind Save or Discard would bring the draft back.
    if (exit.isClosingNow()) return;
    const isNeeded = hasChanges || (isNew && !isLeaving);
    const thunk = isNeeded
      ? saveDraft({ ...getDraft(), isSilent })
      : discardUnchangedDraft(observationId);
    dispatch(thunk).then(
      () => setHasFailed(false),
      (error) => {
        console.error(error);
        setHasFailed(true);
      },
    );
  });

  useEffect(() => {
    writeDraft();
  }, [exit.isClosing, hasChanges, observationId, placement]);

  useEffect(() => {
    let timer = null;
    function flushDraft(options) {
      clearTimeout(timer);
      timer = null;
      writeDraft(options);
    }
    const unsubscribeFromInputs = subscribe({
      formState: { values: true },
      callback: () => {
        // The screens that list drafts are covered by the form and must not render while it is typed in.
        timer ??= setTimeout(() => flushDraft({ isSilent: true }), WRITE_INTERVAL_MS);
      },
    });
    const unsubscribeFromAppState = appState.subscribe(() => flushDraft());
    return () => {
      unsubscribeFromInputs();
      unsubscribeFromAppState();
      flushDraft({ isLeaving: true });
    };
  }, [appState, subscribe]);

  return hasFailed;
}
