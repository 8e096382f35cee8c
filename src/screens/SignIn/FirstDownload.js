import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useCommand } from '../../hooks/useCommand.js';
import { retryFirstDownload, selectSession, signOut } from '../../store/session.js';
import { SPACING } from '../../styles/tokens.js';

const PROGRESS_MESSAGE = 'Downloading your assignments…';
const FAILURE_MESSAGE = 'Your assignments could not be downloaded. Check your connection.';

// The steps are sign-in and the first page; observations and plans follow behind the list.
export function FirstDownloadProgress() {
  const { user } = useSelector(selectSession);
  useAnnouncement(PROGRESS_MESSAGE);
  return (
    <View style={styles.progress}>
      <Text variant="bodyStrong">{PROGRESS_MESSAGE}</Text>
      <ProgressBar label="Step 2 of 2" fraction={1 / 2} />
      <Text variant="caption" color="textSecondary">
        Signed in as {user.email}
      </Text>
    </View>
  );
}

export function FirstDownloadFailure() {
  const dispatch = useDispatch();
  const [runSignOut] = useCommand(signOut, 'Signing out did not work. Try again.');
  useAnnouncement(FAILURE_MESSAGE);
  return (
    <>
      <Banner icon="alert-circle-outline" tone="danger" message={FAILURE_MESSAGE} />
      <Button label="Try again" onPress={() => dispatch(retryFirstDownload())} />
      <Button variant="plain" label="Use another account" onPress={() => runSignOut()} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
});
