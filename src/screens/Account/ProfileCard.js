import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { createStylesHook } from '../../styles/theme.js';
import { RADII, SPACING } from '../../styles/tokens.js';

function getInitials(displayName) {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function ProfileCard({ user }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.avatar} aria-hidden>
        <Text variant="heading" color="primaryText" allowFontScaling={false}>
          {getInitials(user.displayName)}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle">{user.displayName}</Text>
        <Text variant="caption" color="textSecondary">
          {user.email}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primarySubtle,
  },
  texts: { flex: 1 },
}));
