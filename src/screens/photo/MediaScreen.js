import { StatusBar, StyleSheet, View } from 'react-native';
import { FullScreenHeader } from '../../components/FullScreenHeader';

/** The black layout of the camera, the review and the viewer. It takes the props of FullScreenHeader. */
export function MediaScreen({ children, ...headerProps }) {
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <FullScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
});
