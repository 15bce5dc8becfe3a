export * as Reanimated from 'react-native-reanimated';
export * as Worklets from 'react-native-worklets';
