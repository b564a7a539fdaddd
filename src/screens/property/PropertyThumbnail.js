import { View } from 'react-native';
import { Icon } from '../../components';
import { makeStyles, radius } from '../../theme';
import { PhotoThumbnail } from '../photo/PhotoThumbnail';

const SIZE = 64;

/** The property's cover photo, or a building icon when it has none. */
export function PropertyThumbnail({ property }) {
  const styles = useStyles();
  if (property.coverPhotoId) {
    return <PhotoThumbnail photoId={property.coverPhotoId} size={SIZE} />;
  }
  return (
    <View style={styles.tile}>
      <Icon
        name={
          property.registration === 'reported'
            ? 'flag-outline'
            : 'business-outline'
        }
        size={28}
        color="primary"
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.primaryFill,
  },
}));
