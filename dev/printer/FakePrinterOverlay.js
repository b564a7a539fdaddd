import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  DevSettings,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SvgXml } from 'react-native-svg';

function getAspectRatio(svg) {
  const [, width, height] = svg.match(/viewBox="0 0 (\d+) (\d+)"/);
  return width / height;
}

/** Shows each printed ticket over the app until it is tapped. The dev menu switches the printer. */
export function FakePrinterOverlay({ printer }) {
  const jobs = useSyncExternalStore(printer.subscribe, printer.getJobs);
  const [dismissedJob, setDismissedJob] = useState(null);
  const job = jobs[jobs.length - 1];

  useEffect(() => {
    DevSettings.addMenuItem('Switch the fake printer on or off', () =>
      printer.setFailure(printer.getFailure() ? null : 'printer_unreachable'),
    );
  }, [printer]);

  if (!job || job === dismissedJob) {
    return null;
  }
  const dismissJob = () => setDismissedJob(job);
  return (
    <Modal transparent animationType="slide" onRequestClose={dismissJob}>
      <ScrollView style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Close the ticket"
          onPress={dismissJob}
          style={styles.margin}
        >
          <View style={{ aspectRatio: getAspectRatio(job.svg) }}>
            <SvgXml xml={job.svg} width="100%" height="100%" />
          </View>
        </Pressable>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  margin: { paddingHorizontal: 32, paddingVertical: 64 },
});
