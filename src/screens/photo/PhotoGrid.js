import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { PhotoTile } from './PhotoTile';
import { useOpenPhotoViewer } from './useOpenPhotoViewer';

/** Photos in three columns. A press opens the viewer, or calls `onPressPhoto(photo)` if given. */
export function PhotoGrid({ photos, onPressPhoto }) {
  const openPhotoViewer = useOpenPhotoViewer();

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PhotoTile
            photo={photo}
            index={index}
            hasCaption
            onPress={() =>
              onPressPhoto
                ? onPressPhoto(photo)
                : openPhotoViewer(photos, photo)
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});
