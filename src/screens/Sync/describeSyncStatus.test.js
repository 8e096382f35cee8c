import { describeSyncStatus } from './describeSyncStatus.js';

function getTitle({ sync, unsyncedWork }) {
  return describeSyncStatus({
    session: { isExpired: false, isErased: false },
    sync: {
      isOnline: true,
      isSyncing: false,
      phase: null,
      failure: null,
      upload: null,
      planDownloads: {},
      lastSyncedAt: '2027-01-12T08:15:00.000Z',
      ...sync,
    },
    unsyncedWork: {
      observationCount: 0,
      photoCount: 0,
      statusCount: 0,
      deletionRequestCount: 0,
      draftCount: 0,
      failedCount: 0,
      ...unsyncedWork,
    },
  }).title;
}

test('says up to date when nothing is pending', () => {
  expect(getTitle({})).toBe('Up to date');
});

test.each([
  'observationCount',
  'photoCount',
  'statusCount',
  'deletionRequestCount',
  'draftCount',
  'failedCount',
])('does not say up to date while %s is positive', (countName) => {
  expect(getTitle({ unsyncedWork: { [countName]: 1 } })).not.toBe('Up to date');
});

test('does not say up to date after a failed plan download', () => {
  const planDownloads = { plan: { status: 'failed', fraction: 0 } };
  expect(getTitle({ sync: { planDownloads } })).toBe('Some plans are not downloaded');
});

test('names the photo that is uploading', () => {
  const upload = { completedCount: 2, totalCount: 5, fraction: 0.5 };
  expect(getTitle({ sync: { isSyncing: true, upload } })).toBe('Uploading photo 3 of 5');
});
