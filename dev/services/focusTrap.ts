const FOCUSABLE_SELECTOR = 'button, input, textarea, [tabindex]';

function findLayer(element: Element): Element {
  return element.closest('[aria-modal]') ?? document.body;
}

function findTabStops(layer: HTMLElement): HTMLElement[] {
  return [...layer.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)].filter(
    element => element.tabIndex >= 0 && !element.matches(':disabled'),
  );
}

function moveFocus(layer: HTMLElement, step: 1 | -1): void {
  const tabStops = findTabStops(layer);
  const index = tabStops.findIndex(stop => stop === document.activeElement);
  tabStops.at(index < 0 ? 0 : (index + step) % tabStops.length)?.focus();
}

/** Returns the implementation of `DesktopInput.trapFocus`. */
export function createFocusTrap() {
  const lastFocusedByLayer = new WeakMap<Element, HTMLElement>();
  window.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLElement) {
      lastFocusedByLayer.set(findLayer(target), target);
    }
  });

  return (layer: HTMLElement, onEscape: () => void) => {
    const handleKey = (event: KeyboardEvent) => {
      if (event.key === 'Tab') {
        event.preventDefault();
        moveFocus(layer, event.shiftKey ? -1 : 1);
      } else if (
        event.key === 'Escape' &&
        !event.repeat &&
        !event.isComposing
      ) {
        event.stopImmediatePropagation();
        onEscape();
      }
    };

    layer.tabIndex = -1;
    layer.style.outline = 'none';
    (lastFocusedByLayer.get(layer) ?? layer).focus({ preventScroll: true });
    window.addEventListener('keydown', handleKey, true);
    return () => {
      window.removeEventListener('keydown', handleKey, true);
      if (!document.querySelector('[aria-modal]')) {
        lastFocusedByLayer.get(document.body)?.focus({ preventScroll: true });
      }
    };
  };
}
