import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useRenderedViewport } from './ViewportContext.js';
import { ZoomedLayer } from './ZoomedLayer.js';

const FULL_RESOLUTION_ZOOM = 1.2;

/**
 * By default expo-image shrinks a bitmap to its view's layout size and ignores transforms, which
 * would blur a zoomed image. The files are local, so a disk cache would only duplicate them.
 */
export const FULL_RESOLUTION_PROPS = {
  allowDownscaling: false,
  contentFit: 'fill',
  cachePolicy: 'memory',
  accessibilityLabel: '',
};

/**
 * The viewport's image. A downscaled copy serves the fitted view, because Android drops thin lines
 * when it draws a bitmap far below its size. `children` are positioned on the fitted image.
 */
export function ViewportImage({ uri, onError, style, children }) {
  const { layout, transform } = useRenderedViewport();
  const size = { width: layout.fittedWidth, height: layout.fittedHeight };
  return (
    <ZoomedLayer>
      <View testID="viewport-image" style={[size, style]}>
        <Image
          source={uri}
          cachePolicy="memory"
          accessibilityLabel=""
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        {transform.zoom > FULL_RESOLUTION_ZOOM && (
          <Image {...FULL_RESOLUTION_PROPS} source={uri} style={StyleSheet.absoluteFill} />
        )}
        {children}
      </View>
    </ZoomedLayer>
  );
}
