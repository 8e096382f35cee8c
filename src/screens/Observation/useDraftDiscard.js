import { useCommand } from '../../hooks/useCommand.js';
import { discardDraft } from '../../store/drafts.js';

/** Returns a command that discards the draft `observationId` and resolves to `{ isSuccess }`. */
export function useDraftDiscard(observationId) {
  const [runDiscard] = useCommand(discardDraft, 'The draft could not be discarded. Try again.');
  return () => runDiscard(observationId);
}
