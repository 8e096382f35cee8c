import { useEffect } from 'react';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../styles/theme.js';
import {
  CONTENT_COLUMN,
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  RADII,
  SPACING,
} from '../../styles/tokens.js';

const INITIAL_OFFSET_PX = 120;

/** A sheet that, unlike BottomSheet, is not modal: the plan above it stays visible and usable. */
export function PreviewSheet({ label, maxHeight, onHeightChange, onClose, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(INITIAL_OFFSET_PX);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dismissGesture = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
  }, [offset]);

  return (
    <GestureDetector gesture={dismissGesture}>
      <Animated.View
        role="region"
        aria-label={label}
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[styles.sheet, { maxHeight, paddingBottom: bottom + SPACING.md }, slideStyle]}
      >
        <View style={styles.handle} />
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    bottom: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
}));
