import { useCommand } from '../../hooks/useCommand.js';
import { retryPhotoProcessing } from '../../store/photos.js';

const FAILURE_MESSAGE = 'The photo still can’t be prepared. Free some space on this phone.';

/** Returns a handler that queues every photo whose processing failed. */
export function useProcessingRetry() {
  const [runRetry] = useCommand(retryPhotoProcessing, FAILURE_MESSAGE);
  return () => runRetry();
}
