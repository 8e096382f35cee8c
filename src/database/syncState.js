/** SQL assignments that queue an edited row for the next push and restart its retry schedule. */
export const SET_PENDING =
  "sync_state = 'pending', sync_error = NULL, attempt_count = 0, next_attempt_at = NULL";
