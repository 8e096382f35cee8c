import { ScrollView } from 'react-native';
import { createSearchMatcher } from '../../domain/text.js';
import { createStylesHook } from '../../styles/theme.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { TextField } from './TextField.js';

const MAX_SUGGESTION_COUNT = 6;

function findSuggestions(titles, value) {
  if (titles.includes(value)) return [];
  return titles.filter(createSearchMatcher(value)).slice(0, MAX_SUGGESTION_COUNT);
}

/** One line of text that wraps, above the entries of `field.suggestions` that match it. */
export function TitleField({ onBlur, ...props }) {
  const { field, value, onChange } = props;
  const styles = useStyles();
  const suggestions = findSuggestions(field.suggestions, value);
  return (
    <>
      <TextField
        {...props}
        autoFocus={field.hasAutoFocus}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        // The field is focused automatically, so leaving it empty to take a photo is no mistake.
        onBlur={() => value !== '' && onBlur()}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.list}
          contentContainerStyle={styles.listContent}
        >
          {suggestions.map((title) => (
            <Touchable
              key={title}
              label={`Use title ${title}`}
              onPress={() => onChange(title)}
              style={styles.suggestion}
            >
              <Icon name="time-outline" size={16} color="textSecondary" />
              <Text variant="captionMedium" numberOfLines={1} style={styles.suggestionText}>
                {title}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { marginTop: 2, marginHorizontal: -SPACING.lg },
  listContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 260,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  suggestionText: { flexShrink: 1 },
}));
