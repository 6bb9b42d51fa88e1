function findModal(target: EventTarget | null): Element | null {
  return target instanceof Element ? target.closest('[aria-modal]') : null;
}

/**
 * A browser clicks whatever lies under a lifted finger, which after a long press
 * is the sheet that the press opened. Phones send no such click.
 */
export function preventClickAfterLongPress(): void {
  window.addEventListener('touchend', event => {
    const [touch] = event.changedTouches;
    if (!touch || !event.cancelable) {
      return;
    }
    const clickTarget = document.elementFromPoint(touch.clientX, touch.clientY);
    if (findModal(clickTarget) !== findModal(event.target)) {
      event.preventDefault();
    }
  });
}
