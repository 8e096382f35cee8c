import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens.js';
import { Card } from './Card.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A card with an icon, a title and lines of detail. `trailing` may be a control of its own. */
export function ItemCard({ icon, tone, title, lines, trailing, onPress, style }) {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" color="textSecondary">
            {line}
          </Text>
        ))}
      </View>
    </>
  );
  return (
    <Card style={[styles.card, style]}>
      {onPress ? (
        <Touchable label={[title, ...lines].join(', ')} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
