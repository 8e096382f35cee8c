import { STATUS_LABELS } from '../../domain/assignmentStatus.js';
import { formatCount, formatCounts } from '../../domain/text.js';

function describeNextAttempt(nextAttemptAt, nowMs) {
  if (nextAttemptAt === null) return 'Tap Retry to try again.';
  const minuteCount = (Date.parse(nextAttemptAt) - nowMs) / 60_000;
  if (minuteCount < 1) return 'Next try in under a minute.';
  return `Next try in ${formatCount(Math.round(minuteCount), 'minute')}.`;
}

/** Returns `{ title, lines }` for one row of `useFailedItems`. */
export function describeFailedItem(item, nowMs) {
  const { type, number, title, siteName, syncError, nextAttemptAt } = item;
  const titles = {
    observation: `Observation ${number}: ${title}`,
    photo: number === null ? 'Photo for a draft' : `Photo for observation ${number}`,
    status: 'Status change',
  };
  return {
    title: titles[type],
    lines: [siteName, syncError, describeNextAttempt(nextAttemptAt, nowMs)],
  };
}

const describeLoss = (counts) => {
  const work = formatCounts(counts);
  return work ? `It took ${work} with it.` : 'Your unsynced changes went with it.';
};

const NOTIFICATION_DESCRIPTIONS = {
  renumbered: ({ previousNumber, number, siteName }) => ({
    icon: 'swap-horizontal',
    title: `Observation ${previousNumber} is now number ${number}`,
    lines: [`Number ${previousNumber} was already used at ${siteName}.`],
  }),
  superseded: ({ number, title, siteName }) => ({
    icon: 'git-compare-outline',
    title: `Your edit to observation ${number} was replaced`,
    lines: [`“${title}” at ${siteName} has a newer edit. The office can still see yours.`],
  }),
  photoSuperseded: ({ number, siteName }) => ({
    icon: 'git-compare-outline',
    title: `A photo change in observation ${number} was replaced`,
    lines: [`The photo at ${siteName} has a newer edit.`],
  }),
  statusSuperseded: ({ siteName, status }) => ({
    icon: 'git-compare-outline',
    title: 'Your status change was replaced',
    lines: [`${siteName} is now “${STATUS_LABELS[status]}”.`],
  }),
  statusDiscarded: ({ siteName, status }) => ({
    icon: 'person-remove-outline',
    title: 'Your status change was not applied',
    lines: [
      `${siteName} is no longer assigned to you, so it was not marked “${STATUS_LABELS[status]}”.`,
    ],
  }),
  observationDeleted: ({ number, title, siteName, photoCount }) => ({
    icon: 'trash-outline',
    title: `Observation ${number} was deleted`,
    lines: [
      `“${title}” at ${siteName} was deleted elsewhere. ${describeLoss({ photo: photoCount })}`,
    ],
  }),
  photoDeleted: ({ number, title, siteName }) => ({
    icon: 'trash-outline',
    title: `A photo of observation ${number} was deleted`,
    lines: [`It was deleted elsewhere from “${title}” at ${siteName}.`],
  }),
  assignmentDeleted: ({ siteName, observationCount, photoCount, draftCount }) => ({
    icon: 'trash-outline',
    title: `${siteName} was deleted`,
    lines: [
      `The office deleted this assignment. ${describeLoss({
        'unsynced observation': observationCount,
        photo: photoCount,
        draft: draftCount,
      })}`,
    ],
  }),
};

/** Returns `{ icon, title, lines }` for one row of `useNotifications`. */
export const describeNotification = ({ type, details }) =>
  NOTIFICATION_DESCRIPTIONS[type]({ ...details, siteName: details.siteName ?? 'an assignment' });
