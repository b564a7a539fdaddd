import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconCircle, Touchable } from '../../components';
import { spacing } from '../../theme';
import { PHOTO_STATUS_APPEARANCES } from './photoStatuses';
import { PhotoThumbnail } from './PhotoThumbnail';

/** A pressable thumbnail, with a badge unless `photo.syncStatus` is absent or `synced`. */
export function PhotoTile({ photo, index, size, hasCaption = false, onPress }) {
  const { t } = useTranslation('photo');
  const appearance = PHOTO_STATUS_APPEARANCES[photo.syncStatus];
  const label = [
    t('photoNumber', { number: index + 1 }),
    photo.caption,
    appearance && t(`statuses.${photo.syncStatus}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {/* A new status remounts the thumbnail, which retries a failed download. */}
      <PhotoThumbnail key={photo.syncStatus} photoId={photo.id} size={size} />
      {appearance && (
        <View style={styles.badge}>
          <IconCircle size={28} {...appearance} />
        </View>
      )}
      {hasCaption && Boolean(photo.caption) && (
        <AppText variant="secondary" numberOfLines={2}>
          {photo.caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
