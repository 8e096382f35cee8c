import { formatCount } from '../../domain/text.js';
import { getPendingCount } from '../../domain/unsyncedWork.js';
import { SYNC_FAILURE_MESSAGES } from '../../hooks/useSyncNow.js';

function describeActivity({ upload, phase, planDownloads }) {
  if (upload) {
    const position = Math.min(upload.completedCount + 1, upload.totalCount);
    const title = `Uploading photo ${position} of ${upload.totalCount}`;
    return { icon: 'cloud-upload', title, fraction: upload.fraction };
  }
  if (phase === 'pushing') return { icon: 'cloud-upload', title: 'Sending your changes' };
  const downloads = Object.values(planDownloads).filter(({ status }) => status === 'downloading');
  if (phase === null && downloads.length > 0) {
    const fraction =
      downloads.reduce((sum, download) => sum + download.fraction, 0) / downloads.length;
    const title = `Downloading ${formatCount(downloads.length, 'plan')}`;
    return { icon: 'cloud-download', title, fraction };
  }
  return { icon: 'cloud-download', title: 'Checking for changes' };
}

/** Returns `{ icon, tone, title, detail?, fraction? }`. "Up to date" requires that nothing waits. */
export function describeSyncStatus({ sync, session, unsyncedWork }) {
  const pendingCount = getPendingCount(unsyncedWork);
  const { failedCount, draftCount } = unsyncedWork;
  const createWarning = (icon, title, detail) => ({ icon, tone: 'warning', title, detail });

  if (!sync.isOnline) {
    const detail = 'Keep working. Sync starts when you reconnect.';
    return { icon: 'cloud-offline', tone: 'neutral', title: 'You are offline', detail };
  }
  if (session.isErased)
    return createWarning('person-remove', 'Your account was deleted', 'Nothing more can sync.');
  if (session.isExpired) return createWarning('key', 'Sign in to sync');
  if (sync.isSyncing) return { tone: 'primary', ...describeActivity(sync) };
  if (failedCount > 0) {
    return {
      icon: 'alert-circle',
      tone: 'danger',
      title: `${formatCount(failedCount, 'change')} could not be sent`,
    };
  }
  if (sync.failure) {
    return createWarning(
      'warning',
      'Sync did not finish',
      `${SYNC_FAILURE_MESSAGES[sync.failure]} Your work is safe on this phone.`,
    );
  }
  if (pendingCount > 0)
    return createWarning('cloud-upload', `${formatCount(pendingCount, 'change')} waiting`);
  if (Object.values(sync.planDownloads).some(({ status }) => status === 'failed')) {
    return createWarning(
      'cloud-download',
      'Some plans are not downloaded',
      'Sync again before you go offline.',
    );
  }
  if (sync.lastSyncedAt === null)
    return { icon: 'cloud', tone: 'neutral', title: 'Not synced yet' };
  const title = draftCount > 0 ? 'Saved work is synced' : 'Up to date';
  return { icon: 'cloud-done', tone: 'success', title };
}
