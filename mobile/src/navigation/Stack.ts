import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AppParams } from './types';

export const Stack = createNativeStackNavigator<AppParams>();
