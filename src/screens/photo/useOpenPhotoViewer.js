import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows `photos` full screen, starting at `initialPhoto`. */
export function useOpenPhotoViewer() {
  const navigation = useNavigation();

  return (photos, initialPhoto) =>
    navigation.navigate('PhotoViewer', {
      photos,
      initialIndex: photos.indexOf(initialPhoto),
    });
}
