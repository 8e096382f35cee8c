import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { HeaderTitle } from '../HeaderTitle.js';
import { IconButton } from '../IconButton.js';

/** The header of the camera and the photo viewer. `trailing` is an optional IconButton. */
export function PhotoHeader({ title, subtitle, closeLabel, trailing }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        size={28}
        color="text"
        label={closeLabel}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <HeaderTitle title={title} subtitle={subtitle} />
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
  },
  titles: { flex: 1, alignItems: 'center' },
  trailing: { width: SIZES.touchTarget },
});
