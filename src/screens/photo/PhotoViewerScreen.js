import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { AppText, IconButton, Pill, PillRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';
import { FittedPhoto } from './FittedPhoto';
import { MediaScreen } from './MediaScreen';
import { PHOTO_STATUS_APPEARANCES } from './photoStatuses';

const getPhotoId = photo => photo.id;

function PhotoDescription({ photo }) {
  const { t } = useTranslation('photo');
  const { formatDateTime } = useFormatters();
  const statusAppearance = PHOTO_STATUS_APPEARANCES[photo.syncStatus];
  const details = joinDetails(
    photo.takenAt && formatDateTime(photo.takenAt),
    photo.officer?.fullName,
  );

  return (
    <View style={styles.description}>
      {Boolean(photo.caption) && (
        <AppText variant="bodyStrong" color="onHeader" align="center">
          {photo.caption}
        </AppText>
      )}
      <AppText variant="secondary" color="onHeaderSecondary" align="center">
        {details}
      </AppText>
      <PillRow>
        {photo.signedPaper && (
          <Pill icon="document-text" label={t('signedPaper')} />
        )}
        {photo.source === 'gallery' && (
          <Pill icon="images" label={t('fromGallery')} />
        )}
        {statusAppearance && (
          <Pill
            label={t(`statuses.${photo.syncStatus}`)}
            {...statusAppearance}
          />
        )}
      </PillRow>
    </View>
  );
}

/** Route params: `photos`, each with at least an `id`, and `initialIndex`. */
export function PhotoViewerScreen({ navigation, route }) {
  const { photos, initialIndex = 0 } = route.params;
  const { t } = useTranslation('photo');
  const { bottom } = useSafeAreaInsets();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [containerSize, setContainerSize] = useState(null);

  return (
    <MediaScreen
      title={t('viewer.position', { number: index + 1, total: photos.length })}
      onClose={() => navigation.goBack()}
    >
      <View
        style={styles.gallery}
        onLayout={event => setContainerSize(event.nativeEvent.layout)}
      >
        {containerSize && (
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={initialIndex}
            windowSize={3}
            keyExtractor={getPhotoId}
            renderItem={(photo, photoIndex) => (
              <FittedPhoto
                photo={photo}
                label={t('photoNumber', { number: photoIndex + 1 })}
                containerSize={containerSize}
              />
            )}
            onIndexChange={setIndex}
          />
        )}
      </View>
      <View style={[styles.footer, { marginBottom: bottom }]}>
        <IconButton
          icon="chevron-back"
          color="onHeader"
          label={t('viewer.previous')}
          disabled={index === 0}
          onPress={() => galleryRef.current.setIndex(index - 1)}
        />
        <PhotoDescription photo={photos[index]} />
        <IconButton
          icon="chevron-forward"
          color="onHeader"
          label={t('viewer.next')}
          disabled={index === photos.length - 1}
          onPress={() => galleryRef.current.setIndex(index + 1)}
        />
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 120,
    padding: spacing.xs,
  },
  description: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
