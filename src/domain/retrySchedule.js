export const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);
