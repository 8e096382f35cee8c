import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { createStylesHook } from '../../styles/theme.js';
import { CONTENT_COLUMN, RADII, SPACING } from '../../styles/tokens.js';

const LINE_WIDTHS = ['70%', '45%', '55%'];
const CARD_OPACITIES = [1, 0.7, 0.4];

export function AssignmentsSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading assignments" style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={styles.cover} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingTop: SPACING.lg },
  card: { flexDirection: 'row', gap: SPACING.md },
  cover: { width: 64, height: 64, borderRadius: RADII.input, backgroundColor: colors.fill },
  lines: { flex: 1, justifyContent: 'space-around' },
  line: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.fill },
}));
