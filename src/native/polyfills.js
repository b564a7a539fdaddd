// Globals that Hermes lacks and that libraries read, some of them while they load.
import 'react-native-get-random-values';
import structuredClone from '@ungap/structured-clone';

global.structuredClone ??= structuredClone;
