import type { DesktopInput } from '../../src/services/desktopInput';
import { createFocusTrap } from './focusTrap';

const MODAL_SELECTOR = '[aria-modal="true"]';
const WHEEL_LINE_HEIGHT = 16;

function isKeyUsedByTarget(
  { key, target }: KeyboardEvent,
  keyboardFocusTarget: Element | null,
): boolean {
  if (!(target instanceof Element)) {
    return false;
  }
  return (
    target.matches('input, textarea') ||
    (key.startsWith('Arrow') && target.matches('[role="slider"]')) ||
    // A clicked button keeps the focus, but Space presses only one reached with Tab.
    (key === ' ' && target === keyboardFocusTarget)
  );
}

export function createDesktopInput(): DesktopInput {
  const trapFocus = createFocusTrap();
  return {
    trapFocus: (view, onEscape) =>
      trapFocus(view as unknown as HTMLElement, onEscape),

    subscribeToKeys(onKey) {
      let keyboardFocusTarget: Element | null = null;
      const handleFocus = () => {
        keyboardFocusTarget = document.querySelector(':focus-visible');
      };
      const handleKey = (event: KeyboardEvent) => {
        const isSkipped =
          event.altKey ||
          (event.key === ' ' && event.repeat) ||
          isKeyUsedByTarget(event, keyboardFocusTarget) ||
          document.querySelector(MODAL_SELECTOR) !== null;
        const press = {
          key: event.key,
          hasCommandKey: event.metaKey || event.ctrlKey,
          hasShiftKey: event.shiftKey,
        };
        if (!isSkipped && onKey(press)) {
          event.preventDefault();
          event.stopPropagation();
        }
      };

      const subscription = new AbortController();
      const options = { capture: true, signal: subscription.signal };
      window.addEventListener('focusin', handleFocus, options);
      window.addEventListener('keydown', handleKey, options);
      return () => subscription.abort();
    },

    subscribeToWheel(view, onWheel) {
      const element = view as unknown as HTMLElement;
      const handleWheel = (event: WheelEvent) => {
        event.preventDefault();
        const { left, top } = element.getBoundingClientRect();
        const unit =
          event.deltaMode === WheelEvent.DOM_DELTA_PIXEL
            ? 1
            : WHEEL_LINE_HEIGHT;
        onWheel({
          position: { x: event.clientX - left, y: event.clientY - top },
          delta: { x: event.deltaX * unit, y: event.deltaY * unit },
          // Browsers report a trackpad pinch as a wheel event with Control held.
          isZoom: event.ctrlKey || event.metaKey,
        });
      };
      element.addEventListener('wheel', handleWheel, { passive: false });
      return () => element.removeEventListener('wheel', handleWheel);
    },
  };
}
