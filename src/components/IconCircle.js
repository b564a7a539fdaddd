import { StyleSheet, View } from 'react-native';
import { radius, useToneColors } from '../theme';
import { Icon } from './Icon';

export function IconCircle({ icon, tone = 'primary', size = 40 }) {
  const { fill } = useToneColors(tone);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
