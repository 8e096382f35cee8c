import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { TabHeader } from '../../components/TabHeader.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../hooks/useServices.js';
import { selectSession } from '../../store/session.js';
import { useUnsyncedWork } from '../../store/syncItems.js';
import { CONTENT_COLUMN, SIZES, SPACING } from '../../styles/tokens.js';
import { DataDeletionCard } from './DataDeletionCard.js';
import { ProfileCard } from './ProfileCard.js';
import { SignOutSheet } from './SignOutSheet.js';

export function AccountScreen() {
  const { appVersion } = useServices();
  const { user, isErased } = useSelector(selectSession);
  const unsyncedWork = useUnsyncedWork();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOutLabel = isErased ? 'Clear this phone' : 'Sign out';

  return (
    <Screen>
      <TabHeader title="Account" />
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileCard user={user} />
        <SectionHeader title="Your data" />
        <DataDeletionCard isErased={isErased} />
        <Card label={signOutLabel} onPress={() => setIsSheetOpen(true)} style={styles.signOut}>
          <Icon name="log-out-outline" size={22} color="danger" />
          <Text variant="bodyStrong" color="danger">
            {signOutLabel}
          </Text>
        </Card>
        <Text variant="caption" color="textSecondary" style={styles.version}>
          Floornote {appVersion}
        </Text>
      </ScrollView>
      {isSheetOpen && unsyncedWork && (
        <SignOutSheet unsyncedWork={unsyncedWork} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  signOut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  version: { marginTop: SPACING.lg, textAlign: 'center' },
});
