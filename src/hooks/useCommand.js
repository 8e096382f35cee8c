import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../store/toast.js';

/**
 * Returns `[runCommand, isRunning]`. `runCommand(...args)` dispatches `createThunk(...args)` and
 * resolves to `{ isSuccess, result }`. A failure shows `failureMessage`. A call made while another
 * is running, such as a double tap, does nothing and is not a success.
 */
export function useCommand(createThunk, failureMessage) {
  const dispatch = useDispatch();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runCommand = useCallback(
    async (...args) => {
      if (isRunningRef.current) return { isSuccess: false };
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        return { isSuccess: true, result: await dispatch(createThunk(...args)) };
      } catch (error) {
        console.error(error);
        dispatch(showToast(failureMessage, 'danger'));
        return { isSuccess: false };
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [createThunk, dispatch, failureMessage],
  );

  return [runCommand, isRunning];
}
