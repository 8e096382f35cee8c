import { memo, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { containsPoint, projectPoint } from '../../domain/geometry.js';
import { getGroupingZoom, getPinPoint, groupPins } from '../../domain/pinGroups.js';
import { SEVERITY_LABELS } from '../../domain/severity.js';
import { getRenderedRect } from '../../domain/viewport.js';
import { FIXED_COLORS, FONTS, LIGHT_COLORS, RADII } from '../../styles/tokens.js';
import { useRenderedViewport } from '../Viewport/ViewportContext.js';
import { Pin } from './Pin.js';

const DIMMED_OPACITY = 0.4;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function describeGroup([{ isDraft, number, title, severity }, ...otherPins]) {
  const parts = isDraft
    ? ['Draft pin', title]
    : [`Pin ${number}`, title, SEVERITY_LABELS[severity]];
  if (otherPins.length > 0) parts.push(`and ${otherPins.length} more nearby`);
  return parts.join(', ');
}

// groupPins returns new arrays, also for groups whose pins are unchanged.
function areMarkerPropsEqual({ group, ...props }, { group: nextGroup, ...nextProps }) {
  return shallowEqual(group, nextGroup) && shallowEqual(props, nextProps);
}

/** Depends only on the zoom, so a pan updates one view, the layer, however many pins there are. */
const PinMarker = memo(function PinMarker({ group, layout, zoom, isSelected, isDimmed, onOpen }) {
  const [pin] = group;
  const fittedX = pin.pinX * layout.fittedWidth;
  const fittedY = pin.pinY * layout.fittedHeight;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fittedX * zoom.get() }, { translateY: fittedY * zoom.get() }],
  }));
  const accessibilityProps = !onOpen
    ? { 'aria-hidden': true }
    : {
        accessible: true,
        role: 'button',
        'aria-label': describeGroup(group),
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: () => onOpen(group),
        onAccessibilityTap: () => onOpen(group),
      };

  return (
    <Animated.View style={[styles.marker, animatedStyle]}>
      <Pin
        number={pin.number}
        severity={pin.severity}
        isDraft={pin.isDraft}
        isSelected={isSelected}
        opacity={isDimmed ? DIMMED_OPACITY : 1}
        {...accessibilityProps}
      >
        {group.length > 1 && (
          <View style={styles.countBadge}>
            <Text allowFontScaling={false} style={styles.count}>
              +{group.length - 1}
            </Text>
          </View>
        )}
      </Pin>
    </Animated.View>
  );
}, areMarkerPropsEqual);

/**
 * The pins in and near the visible part of a `<Viewport>`, at constant size. Touches are hit-tested
 * by the viewport's owner; `onOpen(group)` serves screen readers and should be a stable function.
 * Without it the pins are decorative.
 */
export function PinLayer({ pins, selectedId, isDimmed, onOpen }) {
  const { layout, motion, transform, frame } = useRenderedViewport();
  const { x, y } = motion;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const zoom = getGroupingZoom(transform.zoom);
  const groups = useMemo(
    () => groupPins({ pins, layout, zoom, selectedId }),
    [pins, layout, zoom, selectedId],
  );
  const renderedRect = getRenderedRect(layout);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      {groups
        .filter(([pin]) => containsPoint(renderedRect, projectPoint(getPinPoint(pin), frame)))
        .map((group) => (
          <PinMarker
            key={group[0].id}
            group={group}
            layout={layout}
            zoom={motion.zoom}
            isSelected={group[0].id === selectedId}
            isDimmed={isDimmed}
            onOpen={onOpen}
          />
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0 },
  countBadge: {
    position: 'absolute',
    top: -8,
    right: -12,
    paddingHorizontal: 4,
    borderWidth: 1.5,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.text,
  },
  count: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15, color: FIXED_COLORS.white },
});
