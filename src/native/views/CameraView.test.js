import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import '../../../test/fakes/nativeModules';
import { useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

function renderCamera(hasTorch) {
  const props = { ref: createRef(), onReady: jest.fn() };
  useCameraDevice.mockReturnValue({ hasTorch });
  usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({ filePath: '/tmp/a.jpg' }),
  });
  render(<CameraView isActive isTorchOn {...props} />);
  return props;
}

test('a capture resolves to a file URI', async () => {
  const { ref } = renderCamera(true);
  expect(await ref.current.capturePhoto()).toEqual({
    uri: 'file:///tmp/a.jpg',
  });
});

test('the torch is set only once the camera runs', () => {
  renderCamera(true);
  expect(screen.root.props.torchMode).toBeUndefined();
  fireEvent(screen.root, 'started');
  expect(screen.root.props.torchMode).toBe('on');
});

test('a camera without a torch says so, and never sets it', () => {
  const { onReady } = renderCamera(false);
  fireEvent(screen.root, 'started');
  expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
  expect(screen.root.props.torchMode).toBeUndefined();
});
