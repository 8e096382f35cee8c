import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

/**
 * Leaves the form after a final write. `closeAfter(write, action)` awaits `write`, then dispatches
 * the navigation `action` if it resolved to true, and otherwise lets the inspector continue.
 */
export function useFormExit() {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [isClosing, setIsClosing] = useState(false);
  const [exitAction, setExitAction] = useState(null);

  // Dispatching from an effect lets usePreventRemove see `isConfirmed` first.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  function updateIsClosing(value) {
    isClosingRef.current = value;
    setIsClosing(value);
  }

  async function closeAfter(write, action = CommonActions.goBack()) {
    if (isClosingRef.current) return;
    updateIsClosing(true);
    if (await write()) setExitAction(action);
    else updateIsClosing(false);
  }

  return {
    closeAfter,
    isClosing,
    /** For timers, which can fire before `isClosing` has rendered. */
    isClosingNow: () => isClosingRef.current,
    isConfirmed: exitAction !== null,
  };
}
