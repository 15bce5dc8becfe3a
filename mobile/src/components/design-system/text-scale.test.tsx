import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { PinnedText } from './text-scale';

const NO_INSETS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const limitOf = text => screen.getByText(text).props.maxFontSizeMultiplier;

test("a footer's text stops growing, and that of a sheet which it opens does not", () => {
  render(
    <SafeAreaProvider initialMetrics={NO_INSETS}>
      <PinnedText>
        <Text>In the footer</Text>
        <ModalLayer visible label="Sheet" placement="bottom" onClose={() => {}}>
          <Text>In the sheet</Text>
        </ModalLayer>
      </PinnedText>
    </SafeAreaProvider>,
  );
  expect([limitOf('In the footer'), limitOf('In the sheet')]).toEqual([1.5, undefined]);
});
