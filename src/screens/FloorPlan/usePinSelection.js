import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { PIN_SIZE } from '../../components/FloorPlan/Pin.js';
import { containsPoint, projectPoint } from '../../domain/geometry.js';
import {
  findTouchedGroup,
  getGroupingZoom,
  getPinPoint,
  groupPins,
} from '../../domain/pinGroups.js';
import { PIN_ZOOM } from './usePlanViewport.js';

// A larger group is zoomed into, until the zoom is at its limit.
const MAX_LISTED_GROUP_SIZE = 6;
const GROUP_ZOOM_FACTOR = 2.5;
const PIN_CLEARANCE = { side: PIN_SIZE.width, top: 1.5 * PIN_SIZE.height, bottom: 12 };

/**
 * Which pin is previewed and which pins are listed. `list` is null, or has the `pins` to show and
 * `isGroup`. A draft has no preview, so selecting one calls `onOpenDraft(id)`.
 */
export function usePinSelection({ pins, viewport, onOpenDraft }) {
  const [selection, setSelection] = useState(null);
  const [listFilter, setListFilter] = useState(null);
  const selectedPin = pins.find(({ id }) => id === selection?.id);
  const { layout } = viewport;

  function selectPin(pin, { isCentered }) {
    setListFilter(null);
    if (pin.isDraft) return onOpenDraft(pin.id);
    setSelection({ id: pin.id, isCentered });
    if (isCentered) viewport.showPoint(getPinPoint(pin), PIN_ZOOM);
  }

  function openGroup(group) {
    if (group.length === 1) return selectPin(group[0], { isCentered: false });
    setSelection(null);
    const zoom = viewport.getZoom();
    if (group.length > MAX_LISTED_GROUP_SIZE && zoom < layout.maxZoom) {
      viewport.showPoint(getPinPoint(group[0]), zoom * GROUP_ZOOM_FACTOR);
    } else {
      setListFilter({ groupIds: new Set(group.map(({ id }) => id)) });
    }
  }

  // A stable function keeps the pins from rendering again with every change of this state.
  const openGroupRef = useRef(openGroup);
  useLayoutEffect(() => {
    openGroupRef.current = openGroup;
  });
  const handleOpenGroup = useCallback((group) => openGroupRef.current(group), []);

  function handleTap(screenPoint) {
    const zoom = getGroupingZoom(viewport.getZoom());
    const groups = groupPins({ pins, layout, zoom, selectedId: selectedPin?.id });
    const group = findTouchedGroup(groups, screenPoint, viewport.getFrame());
    if (group) openGroup(group);
    else setSelection(null);
  }

  /** Centres the selected pin if a sheet of `sheetHeight` or the screen's edge hides it. */
  function revealSelectedPin(sheetHeight) {
    if (selection.isCentered) return;
    const { side, top, bottom } = PIN_CLEARANCE;
    const width = layout.width - 2 * side;
    const clearRect = {
      x: side,
      y: top,
      width,
      height: layout.height - sheetHeight - top - bottom,
    };
    const point = getPinPoint(selectedPin);
    if (!containsPoint(clearRect, projectPoint(point, viewport.getFrame()))) {
      viewport.showPoint(point);
    }
  }

  const groupIds = listFilter?.groupIds;
  return {
    selectedPin,
    list: listFilter && {
      isGroup: Boolean(groupIds),
      pins: groupIds ? pins.filter(({ id }) => groupIds.has(id)) : pins,
    },
    handleTap,
    handleOpenGroup,
    revealSelectedPin,
    jumpToPin: (pin) => selectPin(pin, { isCentered: true }),
    clearSelection: () => setSelection(null),
    showList: () => setListFilter({}),
    closeList: () => setListFilter(null),
  };
}
