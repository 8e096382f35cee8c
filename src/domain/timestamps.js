export const formatTimestamp = (timeMs) => new Date(timeMs).toISOString();

/** The result exceeds `previousTimestamp` even if the device clock moved backwards. */
export function getNextTimestamp(previousTimestamp, nowMs) {
  return formatTimestamp(Math.max(nowMs, Date.parse(previousTimestamp) + 1));
}
