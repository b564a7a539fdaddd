import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

const STROKE_WIDTH = 3;
const SVG_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  touchAction: 'none',
};

const createPathData = strokes =>
  strokes.map(points => `M${points[0]}L${points.join(' ')}`).join('');

function createTrimmedPng(strokes) {
  const xs = strokes.flat().map(([x]) => x);
  const ys = strokes.flat().map(([, y]) => y);
  const left = Math.min(...xs) - STROKE_WIDTH;
  const top = Math.min(...ys) - STROKE_WIDTH;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.max(...xs) + STROKE_WIDTH - left,
    height: Math.max(...ys) + STROKE_WIDTH - top,
  });
  const context = Object.assign(canvas.getContext('2d'), {
    lineWidth: STROKE_WIDTH,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.translate(-left, -top);
  context.stroke(new Path2D(createPathData(strokes)));
  return canvas.toDataURL('image/png');
}

/** Takes strokes from the pointer. Its test ID is `signature-pad`. */
export function FakeSignaturePad({ ref, onChange, style }) {
  const [strokes, setStrokes] = useState([]);
  const isDrawingRef = useRef(false);

  useImperativeHandle(ref, () => ({
    async clear() {
      setStrokes([]);
      onChange(false);
    },
    readSignature: async () =>
      strokes.length > 0 ? createTrimmedPng(strokes) : null,
  }));

  function startStroke({ currentTarget, pointerId, nativeEvent }) {
    currentTarget.setPointerCapture(pointerId);
    isDrawingRef.current = true;
    const point = [nativeEvent.offsetX, nativeEvent.offsetY];
    setStrokes(current => [...current, [point]]);
  }

  function extendStroke({ nativeEvent }) {
    const point = [nativeEvent.offsetX, nativeEvent.offsetY];
    if (isDrawingRef.current) {
      setStrokes(current => current.with(-1, [...current.at(-1), point]));
    }
  }

  function endStroke() {
    isDrawingRef.current = false;
    onChange(true);
  }

  return (
    <View testID="signature-pad" style={style}>
      <svg
        style={SVG_STYLE}
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onPointerUp={endStroke}
      >
        <path
          d={createPathData(strokes)}
          fill="none"
          stroke="black"
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          pointerEvents="none"
        />
      </svg>
    </View>
  );
}
