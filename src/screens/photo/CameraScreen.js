import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, IconButton, Touchable } from '../../components';
import { useServices } from '../../hooks/useServices';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { MediaScreen } from './MediaScreen';
import { PositionPill } from './PositionPill';

const SHUTTER_SIZE = 76;

/**
 * @param {object} props
 * @param {(capturePhoto: () => Promise<{uri: string}>) => void} props.onShutter
 * @param {string} [props.errorMessage] Why the last photo was not kept.
 */
export function CameraScreen({
  isBusy,
  errorMessage,
  onShutter,
  onOpenGallery,
  onClose,
}) {
  const { t } = useTranslation('photo');
  const { appState, views } = useServices();
  const { bottom } = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [camera, setCamera] = useState({ status: 'starting' });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isAppActive, setIsAppActive] = useState(true);
  const message =
    camera.status === 'failed' ? t('camera.failed') : errorMessage;

  useEffect(() => appState.subscribe(setIsAppActive), [appState]);

  return (
    <MediaScreen
      title={t('camera.title')}
      action={
        camera.hasTorch && {
          icon: isTorchOn ? 'flash' : 'flash-off-outline',
          label: t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn'),
          onPress: () => setIsTorchOn(!isTorchOn),
        }
      }
      onClose={onClose}
    >
      <View style={styles.viewfinder}>
        <views.Camera
          ref={cameraRef}
          isActive={isAppActive}
          isTorchOn={isTorchOn}
          onReady={({ hasTorch }) => setCamera({ status: 'ready', hasTorch })}
          onError={() =>
            setCamera(current => ({ ...current, status: 'failed' }))
          }
          style={StyleSheet.absoluteFill}
        />
        <PositionPill />
        {Boolean(message) && (
          <Banner
            role="alert"
            tone="danger"
            icon="alert-circle"
            message={message}
            style={styles.banner}
          />
        )}
      </View>
      <View style={[styles.controls, { marginBottom: bottom }]}>
        <IconButton
          icon="images-outline"
          size={28}
          color="onHeader"
          label={t('chooseFromGallery')}
          disabled={isBusy}
          onPress={onOpenGallery}
        />
        <Touchable
          aria-label={t('camera.shutter')}
          disabled={isBusy || camera.status === 'starting'}
          onPress={() => onShutter(() => cameraRef.current.capturePhoto())}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc}>
            {isBusy && <ActivityIndicator aria-hidden color="black" />}
          </View>
        </Touchable>
        <View style={styles.spacer} />
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.md,
  },
  banner: { alignSelf: 'stretch' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.xl,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: 'white',
    borderRadius: radius.round,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: 'white',
  },
  spacer: { width: TOUCH_TARGET_SIZE },
});
