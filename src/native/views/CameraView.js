import { useImperativeHandle, useMemo, useState } from 'react';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

const PHOTO_OPTIONS = {
  // The smallest standard size above the 2048 pixels that a stored photo keeps.
  targetResolution: CommonResolutions.QHD_4_3,
  // The native format of iOS is HEIC, which Skia cannot decode.
  containerFormat: 'jpeg',
};

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
  style,
}) {
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
  const outputs = useMemo(() => [photoOutput], [photoOutput]);
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: 'off' },
          {},
        );
        return { uri: `file://${encodeURI(filePath)}` };
      },
    }),
    [photoOutput],
  );

  function handleStarted() {
    setIsRunning(true);
    onReady({ hasTorch });
  }

  // Setting the torch, even to off, is an error without one or on a stopped camera.
  const canSetTorch = hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={outputs}
      torchMode={canSetTorch ? torchMode : undefined}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}
