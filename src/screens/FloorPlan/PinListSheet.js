import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet.js';
import { ScrollingEmptyState } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { ObservationRow } from '../../components/ObservationRow.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { createStylesHook } from '../../styles/theme.js';
import { SPACING } from '../../styles/tokens.js';
import { SheetTitle } from './SheetTitle.js';

const ROW_HEIGHT = 67;
const MAX_HEIGHT_FRACTION = 0.55;

function DraftRow({ title, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={`Unsaved draft, ${title}`} onPress={onPress} style={styles.draftRow}>
      <IconTile icon="create-outline" tone="warning" size={32} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          Unsaved draft
        </Text>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Touchable>
  );
}

function Separator() {
  return <View style={useStyles().separator} />;
}

/** The pins of a plan, or of one group of overlapping pins. */
export function PinListSheet({ title, pins, emptyMessage, onSelect, onClose }) {
  const { height, fontScale } = useWindowDimensions();
  // FlashList cannot size itself to its rows.
  const listHeight = Math.min(pins.length * ROW_HEIGHT * fontScale, height * MAX_HEIGHT_FRACTION);

  const renderPin = ({ item: pin }) =>
    pin.isDraft ? (
      <DraftRow title={pin.title} onPress={() => onSelect(pin)} />
    ) : (
      <ObservationRow
        observation={pin}
        trailing={<Icon name="locate-outline" color="textSecondary" />}
        onPress={() => onSelect(pin)}
      />
    );

  return (
    <BottomSheet label={title} onClose={onClose}>
      <SheetTitle title={title} closeLabel="Close list" onClose={onClose} />
      {pins.length === 0 ? (
        <ScrollingEmptyState icon="location-outline" title="No pins yet" message={emptyMessage} />
      ) : (
        <View style={{ height: listHeight }}>
          <FlashList
            data={pins}
            keyExtractor={({ id }) => id}
            renderItem={renderPin}
            ItemSeparatorComponent={Separator}
          />
        </View>
      )}
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  draftRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  separator: { height: 1, backgroundColor: colors.border },
}));
