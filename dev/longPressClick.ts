const LAYER_SELECTOR = '[aria-modal], [data-testid="double-tap-shield"]';

/**
 * A browser clicks whatever lies under a lifted finger: the sheet that a long press
 * opened, or the control beneath a double-tap shield that expired during the touch.
 * Phones send no such click.
 */
export function preventClickAfterLongPress(): void {
  window.addEventListener('touchstart', ({ target }) => {
    if (!(target instanceof HTMLElement)) {
      return;
    }
    const touchedLayer = target.closest(LAYER_SELECTOR);
    const handleTouchEnd = (event: TouchEvent) => {
      const [touch] = event.changedTouches;
      const clickTarget =
        touch && document.elementFromPoint(touch.clientX, touch.clientY);
      if (
        event.cancelable &&
        clickTarget?.closest(LAYER_SELECTOR) !== touchedLayer
      ) {
        event.preventDefault();
      }
    };
    // The event does not reach the window once `target` has been unmounted.
    target.addEventListener('touchend', handleTouchEnd, { once: true });
  });
}
