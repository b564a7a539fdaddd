import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  BottomBar,
  Button,
  ButtonRow,
  FieldError,
} from '../../components';
import { usePhotoUriQuery } from '../../store/fileQueries';
import { CaptionInput } from './CaptionInput';
import { MediaScreen } from './MediaScreen';

/** Shows a new photo as it will be stored. `onAccept({photo, takesAnother})` gets it with its caption. */
export function PhotoReviewScreen({
  photo,
  note,
  canTakeAnother,
  isBusy,
  errorMessage,
  onAccept,
  onRetake,
  onClose,
}) {
  const { t } = useTranslation('photo');
  const { bottom } = useSafeAreaInsets();
  const { currentData: uri } = usePhotoUriQuery(photo.id);
  const [caption, setCaption] = useState('');

  const acceptPhoto = takesAnother =>
    onAccept({ photo: { ...photo, caption: caption.trim() }, takesAnother });

  return (
    <MediaScreen title={t('review.title')} onClose={onClose}>
      <Image
        accessible
        aria-label={t('review.image')}
        source={uri && { uri }}
        resizeMode="contain"
        style={styles.image}
      />
      <KeyboardStickyView offset={{ opened: bottom }}>
        <BottomBar>
          <CaptionInput value={caption} onChange={setCaption} />
          {Boolean(note) && <AppText variant="secondary">{note}</AppText>}
          {Boolean(errorMessage) && <FieldError message={errorMessage} />}
          <ButtonRow>
            <Button
              variant="outline"
              label={t(
                photo.source === 'camera' ? 'review.retake' : 'review.discard',
              )}
              disabled={isBusy}
              onPress={onRetake}
            />
            <Button
              label={t('review.use')}
              isLoading={isBusy}
              onPress={() => acceptPhoto(false)}
            />
          </ButtonRow>
          {canTakeAnother && (
            <Button
              variant="text"
              icon="camera-outline"
              label={t('review.useAndContinue')}
              disabled={isBusy}
              onPress={() => acceptPhoto(true)}
            />
          )}
        </BottomBar>
      </KeyboardStickyView>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
