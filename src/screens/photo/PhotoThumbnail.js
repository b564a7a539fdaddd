import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { useThumbnailUriQuery } from '../../store/fileQueries';
import { makeStyles, radius } from '../../theme';

/** A decorative square thumbnail. Without `size` it fills the width of its parent. */
export function PhotoThumbnail({ photoId, size, style }) {
  const styles = useStyles();
  const { currentData: uri } = useThumbnailUriQuery(photoId);

  return (
    <View aria-hidden style={[styles.frame, { width: size }, style]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" size={26} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.neutralFill,
  },
}));
