import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

export function PdfView({ uri, onLoad, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad?.({ pageCount })}
      onError={onError}
      style={[styles.pdf, style]}
    />
  );
}

const styles = StyleSheet.create({ pdf: { backgroundColor: 'transparent' } });
