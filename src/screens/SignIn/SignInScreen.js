import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Logo } from '../../components/Logo.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { selectSession } from '../../store/session.js';
import { CONTENT_COLUMN, SPACING } from '../../styles/tokens.js';
import { AccountConflict } from './AccountConflict.js';
import { FirstDownloadFailure, FirstDownloadProgress } from './FirstDownload.js';
import { SignInActions } from './SignInActions.js';
import { SignInHero } from './SignInHero.js';

const STEPS_BY_STATUS = {
  accountConflict: AccountConflict,
  downloading: FirstDownloadProgress,
  downloadFailed: FirstDownloadFailure,
};

export function SignInScreen() {
  const { bottom } = useSafeAreaInsets();
  const { status } = useSelector(selectSession);
  const Step = STEPS_BY_STATUS[status] ?? SignInActions;
  return (
    <Screen background="surface">
      <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
        <SignInHero />
        <View style={[styles.content, { paddingBottom: bottom + SPACING.xl }]}>
          <Logo size={64} />
          <Text variant="title" role="heading" style={styles.name}>
            Floornote
          </Text>
          <Text color="textSecondary" style={styles.tagline}>
            Pin findings on the plan, with or without a signal.
          </Text>
          <View style={styles.step}>
            <Step />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.xl, marginTop: -SPACING.lg },
  name: { marginTop: SPACING.md, fontSize: 34, lineHeight: 42 },
  tagline: { marginTop: SPACING.sm, fontSize: 18, lineHeight: 26 },
  step: { marginTop: SPACING.xxl, gap: SPACING.md },
});
