export { View as Cell } from 'react-native';
