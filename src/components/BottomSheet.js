import { useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createStylesHook } from '../styles/theme.js';
import {
  CONTENT_COLUMN,
  FIXED_COLORS,
  MOTION_DURATION_MS,
  RADII,
  SPACING,
} from '../styles/tokens.js';

const INITIAL_OFFSET_PX = 120;
const DISMISS_OFFSET_PX = 80;
const TIMING = { duration: MOTION_DURATION_MS };

/**
 * A modal sheet, open while mounted. Its content brings a control that closes it, and a ScrollView
 * or list if it can overflow.
 * iOS cannot present one modal while another closes: change a sheet's content instead of the sheet.
 */
export function BottomSheet({ label, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(INITIAL_OFFSET_PX);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // An open keyboard would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET_PX) scheduleOnRN(onClose);
      offset.set(withTiming(0, TIMING));
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.overlay, { paddingTop: top + SPACING.xl }]}>
        {/* Hidden from VoiceOver, which would activate it with a tap on whatever covers its centre. */}
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom + SPACING.lg }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: FIXED_COLORS.scrim },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  handle: { width: 38, height: 5, borderRadius: RADII.pill, backgroundColor: colors.border },
}));
