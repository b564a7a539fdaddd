import LogicEnvironment from './logicEnvironment.mjs';

/** Resolves packages with the export conditions of React Native's Jest preset. */
export default class ComponentEnvironment extends LogicEnvironment {
  customExportConditions = ['require', 'react-native'];
}
