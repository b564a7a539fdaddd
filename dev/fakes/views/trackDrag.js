const MIN_DRAG_DISTANCE = 4;

/**
 * Follows the pointer from a pointerdown `event`. `onMove` and `onEnd` receive the
 * offset `{dx, dy}` in pixels. A pointer that barely moves calls `onTap` instead.
 */
export function trackDrag(event, { onMove, onEnd, onTap }) {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  const getOffset = ({ clientX, clientY }) => ({
    dx: clientX - event.clientX,
    dy: clientY - event.clientY,
  });
  let isDragging = false;

  function handleMove(moveEvent) {
    const offset = getOffset(moveEvent);
    isDragging ||= Math.hypot(offset.dx, offset.dy) >= MIN_DRAG_DISTANCE;
    if (isDragging) {
      onMove(offset);
    }
  }

  function handleUp(upEvent) {
    controller.abort();
    return isDragging ? onEnd(getOffset(upEvent)) : onTap?.();
  }

  window.addEventListener('pointermove', handleMove, options);
  window.addEventListener('pointerup', handleUp, options);
}
