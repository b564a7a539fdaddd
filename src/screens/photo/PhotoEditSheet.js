import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, Sheet } from '../../components';
import { CaptionInput } from './CaptionInput';
import { PhotoThumbnail } from './PhotoThumbnail';

/** Edits the caption of a form's photo. `onClose` gets `view`, `remove` or undefined. */
export function PhotoEditSheet({ photo, title, onChangeCaption, onClose }) {
  const { t } = useTranslation('photo');

  return (
    <Sheet title={title} onClose={onClose}>
      {close => (
        <>
          <PhotoThumbnail photoId={photo.id} style={styles.preview} />
          <CaptionInput value={photo.caption} onChange={onChangeCaption} />
          <ButtonRow>
            <Button
              variant="outline"
              isCompact
              icon="expand-outline"
              label={t('field.view')}
              onPress={() => close('view')}
            />
            <Button
              variant="outline"
              isCompact
              tone="danger"
              icon="trash-outline"
              label={t('common:actions.remove')}
              onPress={() => close('remove')}
            />
          </ButtonRow>
          <Button label={t('common:actions.done')} onPress={() => close()} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { aspectRatio: 2 } });
