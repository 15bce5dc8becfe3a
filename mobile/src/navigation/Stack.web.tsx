import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * The native stack's browser version measures for headers that the app does not use, and takes
 * covered screens out of the layout, where a list finds its rows zero high and mounts them all.
 */
function Navigator(props: NativeStackNavigatorProps) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View style={styles.stack}>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={[StyleSheet.absoluteFill, index !== state.index && styles.covered]}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </View>,
  );
}

export const Stack = createNavigatorFactory(Navigator)();

const styles = StyleSheet.create({
  stack: { flex: 1 },
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
