import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { drawBuildingSite } from './drawBuildingSite';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Shows a drawn building site, and another one after each capture. */
export function FakeCamera({ ref, isTorchOn, onReady, style }) {
  const canvasRef = useRef(null);
  const sceneIndexRef = useRef(0);
  const reportReady = useEffectEvent(() => onReady?.({ hasTorch: true }));

  useEffect(() => {
    drawBuildingSite(canvasRef.current, 0);
    reportReady();
  }, []);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const canvas = canvasRef.current;
      const blob = await new Promise(resolve =>
        canvas.toBlob(resolve, 'image/jpeg', 0.9),
      );
      sceneIndexRef.current += 1;
      drawBuildingSite(canvas, sceneIndexRef.current);
      return { uri: URL.createObjectURL(blob) };
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={1800}
        height={2400}
        style={{
          ...CANVAS_STYLE,
          filter: `brightness(${isTorchOn ? 1.2 : 1})`,
        }}
      />
    </View>
  );
}
