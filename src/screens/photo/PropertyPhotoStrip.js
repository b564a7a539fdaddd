import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useCaseHistoryQuery } from '../../store/localQueries';
import { spacing } from '../../theme';
import { PhotoTile } from './PhotoTile';
import { useOpenPhotoViewer } from './useOpenPhotoViewer';

const TILE_SIZE = 78;

/** Every photo of a case, newest first, in a row that scrolls to the edges of the screen. */
export function PropertyPhotoStrip({ propertyId }) {
  const openPhotoViewer = useOpenPhotoViewer();
  const { data: history } = useCaseHistoryQuery(propertyId);
  const photos = history?.photos.filter(
    photo => photo.syncStatus !== 'abandoned',
  );

  if (!photos?.length) {
    return null;
  }
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={photos}
        keyExtractor={photo => photo.id}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <PhotoTile
              photo={item}
              index={index}
              size={TILE_SIZE}
              onPress={() => openPhotoViewer(photos, item)}
            />
          </View>
        )}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: TILE_SIZE, marginHorizontal: -spacing.md },
  content: { paddingHorizontal: spacing.sm },
  cell: { paddingHorizontal: spacing.xs },
});
