import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { downloadFloorPlan, selectIsOnline, selectSync } from '../../store/sync.js';
import { useColors } from '../../styles/theme.js';

const UNAVAILABLE_MESSAGE = 'Plan not available offline. Sync when connected.';

/** Downloads a plan that is not on the phone: when mounted, on reconnection and on request. */
export function PlanDownload({ floorPlan: { id, levelLabel, localPath }, onRetry }) {
  const dispatch = useDispatch();
  const colors = useColors();
  const isOnline = useSelector(selectIsOnline);
  const download = useSelector((state) => selectSync(state).planDownloads[id]);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failedAttemptIndex, setFailedAttemptIndex] = useState(null);

  useEffect(() => {
    if (!isOnline) return;
    dispatch(downloadFloorPlan(id)).then((isDownloaded) => {
      // An unreadable file counts as downloaded; a repaired one gets a new localPath.
      setFailedAttemptIndex(isDownloaded && !localPath ? null : attemptIndex);
    });
  }, [dispatch, id, localPath, isOnline, attemptIndex]);

  function retryDownload() {
    setAttemptIndex(attemptIndex + 1);
    onRetry();
  }

  const isInProgress = download?.status === 'downloading';
  const isUnavailable = !isOnline || (failedAttemptIndex === attemptIndex && !isInProgress);
  useAnnouncement(isUnavailable ? UNAVAILABLE_MESSAGE : null);

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      {isUnavailable ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title="Not on this phone"
          message={UNAVAILABLE_MESSAGE}
        >
          {isOnline && (
            <Button variant="secondary" icon="refresh" label="Try again" onPress={retryDownload} />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="Downloading the plan"
          message={`${levelLabel} will then open without a connection.`}
        >
          <ProgressBar
            label="Plan download"
            fraction={isInProgress ? download.fraction : 0}
            style={styles.progress}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, progress: { width: 220 } });
