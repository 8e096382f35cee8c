import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useCommand } from '../../hooks/useCommand.js';
import { retryFirstDownload, selectSession, signOut } from '../../store/session.js';
import { useColors } from '../../styles/theme.js';
import { SPACING } from '../../styles/tokens.js';

const PROGRESS_MESSAGE = 'Downloading your assignments…';
const FAILURE_MESSAGE = 'Your assignments could not be downloaded. Check your connection.';

// The steps are sign-in and the first page; observations and plans follow behind the list.
export function FirstDownloadProgress() {
  const colors = useColors();
  const { user } = useSelector(selectSession);
  useAnnouncement(PROGRESS_MESSAGE);
  return (
    <>
      <View style={styles.step}>
        <Icon name="checkmark-circle" size={22} color="success" />
        <Text color="textSecondary" style={styles.stepText}>
          Signed in as {user.email}
        </Text>
      </View>
      <View style={styles.step}>
        <ActivityIndicator color={colors.primary} aria-hidden style={styles.spinner} />
        <Text variant="bodyStrong" style={styles.stepText}>
          {PROGRESS_MESSAGE}
        </Text>
      </View>
    </>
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
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepText: { flex: 1 },
  spinner: { width: 22 },
});
