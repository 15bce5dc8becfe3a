import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Field } from './Field';
import { Notice } from './Notice';

test.each([
  ['field', error => <Field testID="sample" label="Name" hint="A hint" error={error} />],
  ['notice', error => <Notice testID="sample" message={error} danger />],
])("VoiceOver reads a %s's error once, when it appears", (_name, showing) => {
  const { rerender } = render(showing(undefined));
  rerender(showing('Too long.'));
  rerender(showing('Too long.'));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Too long.']]);
});
