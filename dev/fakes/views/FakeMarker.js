import { useState } from 'react';
import { projectPoint, unprojectPoint } from './mapProjection';
import { trackDrag } from './trackDrag';

const NO_OFFSET = { dx: 0, dy: 0 };
const MARKER_STYLE = {
  position: 'absolute',
  display: 'flex',
  transform: 'translate(-50%, -50%)',
  cursor: 'pointer',
};

export function FakeMarker({ marker, viewport, size }) {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const { x, y } = projectPoint(marker);
  const left = size.width / 2 + (x - viewport.x) * viewport.scale;
  const top = size.height / 2 + (y - viewport.y) * viewport.scale;

  function endDrag({ dx, dy }) {
    setDragOffset(NO_OFFSET);
    marker.onDragEnd(
      unprojectPoint({
        x: x + dx / viewport.scale,
        y: y + dy / viewport.scale,
      }),
    );
  }

  function startDrag(event) {
    event.stopPropagation();
    if (marker.onDragEnd) {
      trackDrag(event, { onMove: setDragOffset, onEnd: endDrag });
    }
  }

  if (left < 0 || left > size.width || top < 0 || top > size.height) {
    return null;
  }
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      onClick={() => marker.onPress?.()}
      onPointerDown={startDrag}
      style={{
        ...MARKER_STYLE,
        left: left + dragOffset.dx,
        top: top + dragOffset.dy,
      }}
    >
      {marker.element}
    </div>
  );
}
