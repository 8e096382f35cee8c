import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useRenderedViewport } from './ViewportContext.js';

/** Moves and scales `children`, which are positioned on the image at its fitted size. */
export function ZoomedLayer({ children }) {
  const { x, y, zoom } = useRenderedViewport().motion;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { transformOrigin: 'left top' } });
