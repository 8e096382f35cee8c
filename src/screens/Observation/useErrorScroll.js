import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../styles/tokens.js';

export const describeErrorCount = (count) =>
  count === 1 ? '1 field needs attention' : `${count} fields need attention`;

/** `showErrors(errors)` announces their number and scrolls to the first, through FieldList. */
export function useErrorScroll(form) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [scrollRequest, setScrollRequest] = useState(null);

  async function showErrors(errors) {
    const names = Object.keys(errors);
    AccessibilityInfo.announceForAccessibility(describeErrorCount(names.length));
    // While a field is focused, KeyboardAwareScrollView keeps scrolling back to it.
    if (names[0] === 'title') form.setFocus('title');
    else await KeyboardController.dismiss();

    setScrollRequest({
      name: names[0],
      scrollToView: (view) =>
        view?.measureLayout(contentRef.current, (x, y) =>
          scrollViewRef.current?.scrollTo({ y: y - SPACING.md, animated: !isMotionReduced }),
        ),
    });
  }

  return { scrollViewRef, contentRef, scrollRequest, showErrors };
}
