import { ScrollView, StyleSheet } from 'react-native';
import { BottomSheet } from '../components/BottomSheet.js';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { Text } from '../components/Text.js';
import { SPACING } from '../styles/tokens.js';

/** The sheet around an inline calendar. */
export function DatePickerSheet({ label, onDone, onCancel, children }) {
  return (
    <BottomSheet label={label} onClose={onCancel}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <Text variant="rowTitle" role="heading">
          {label}
        </Text>
        {children}
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={() => onCancel()} />
          <Button label="Done" onPress={onDone} />
        </ButtonRow>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar has a fixed width, and needs the sheet's margins on a 320 pt screen.
  scrollView: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
