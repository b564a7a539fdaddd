import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';
import { AppText, Icon } from '../../components';
import {
  usePhotoUriQuery,
  useThumbnailUriQuery,
} from '../../store/fileQueries';
import { spacing } from '../../theme';

function FittedImage({ uri, label, containerSize }) {
  const { resolution } = useImageResolution({ uri });
  if (!resolution) {
    return null;
  }
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      // Android otherwise decodes at the size of the view, which blurs under zoom.
      resizeMethod="scale"
      style={fitContainer(resolution.width / resolution.height, containerSize)}
    />
  );
}

/** A photo at the largest size that fits `containerSize`. Its thumbnail shows until it has loaded. */
export function FittedPhoto({ photo, label, containerSize }) {
  const { t } = useTranslation('photo');
  const photoQuery = usePhotoUriQuery(photo.id);
  const thumbnailQuery = useThumbnailUriQuery(photo.id);
  const uri = photoQuery.currentData ?? thumbnailQuery.currentData;

  if (uri) {
    return (
      <FittedImage uri={uri} label={label} containerSize={containerSize} />
    );
  }
  if (!photoQuery.isError) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        size="large"
        color="white"
      />
    );
  }
  return (
    <View style={[styles.message, { width: containerSize.width }]}>
      <Icon name="image-outline" size={48} color="onHeaderSecondary" />
      <AppText color="onHeader" align="center">
        {t(
          photoQuery.error.status === 404
            ? 'viewer.notOnServer'
            : 'viewer.notOnPhone',
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
