/** Chromium treats a fast swipe as a fling even where nothing scrolls, and discards the next tap. */
export function preventFlings(): void {
  const cancelGestureMove = (event: TouchEvent) => {
    const isOnGestureSurface = event
      .composedPath()
      .some((target) => target instanceof HTMLElement && target.style.touchAction === 'none');
    if (isOnGestureSurface && event.cancelable) event.preventDefault();
  };
  addEventListener('touchmove', cancelGestureMove, { passive: false });
}
