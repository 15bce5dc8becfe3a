import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Field } from './Field';
import { Notice } from './Notice';

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', system => {
  test.each([
    ['field', error => <Field testID="sample" label="Name" hint="A hint" error={error} />],
    ['notice', error => <Notice testID="sample" message={error} danger />],
  ])("a %s's error is spoken once, when it appears", (_name, showing) => {
    jest.replaceProperty(Platform, 'OS', system);
    const { rerender } = render(showing(undefined));
    rerender(showing('Too long.'));
    rerender(showing('Too long.'));
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Too long.']]);
  });
});
