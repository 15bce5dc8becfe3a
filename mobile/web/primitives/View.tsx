import type { ViewProps } from 'react-native';
import { View as FullView } from 'react-native-web';
import { styled } from './styled';

/** Props that mean the same to a `div`. */
const ATTRIBUTE = /^(children$|aria-|role$|inert$)/;

/** A bare `div`, unless the view has a ref, a handler or a prop that only React Native knows. */
export function View(props: ViewProps) {
  const { style, testID, accessible: _onlyOnPhones, ...attributes } = props;
  for (const name in attributes) if (!ATTRIBUTE.test(name)) return <FullView {...props} />;
  return <div {...(attributes as object)} data-testid={testID} {...styled('view', style)} />;
}
