/**
 * A browser turns the end of a touch into a click on whatever is under the finger by then, such as
 * the form that a long-press has just opened. A phone sends a touch only to the view it began on.
 */
export function suppressClickAfterLongPress() {
  function handleTouchEnd(event) {
    const isTargetCovered = !event.target.checkVisibility({ visibilityProperty: true });
    if (isTargetCovered && event.cancelable) event.preventDefault();
  }
  addEventListener('touchend', handleTouchEnd, { capture: true });
}
