import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens.js';
import { HeaderTitle } from './HeaderTitle.js';
import { IconButton } from './IconButton.js';

/** The header of a stacked screen. `children` replace `title` and `subtitle`. */
export function StackHeader({ title, subtitle, trailing, style, children }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, style]}>
      <IconButton icon="chevron-back" size={26} label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        {children}
        {title && <HeaderTitle title={title} subtitle={subtitle} />}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 56,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  titles: { flex: 1 },
});
