import type { ViewProps } from 'react-native';
import { View as FullView } from 'react-native-web';
import { styled } from './styled';

const PLAIN_PROPS = new Set(['style', 'children', 'testID']);

/** A bare `div`, unless a prop asks for more. Give a view the same props in every render. */
export function View(props: ViewProps) {
  for (const name in props) if (!PLAIN_PROPS.has(name)) return <FullView {...props} />;
  return (
    <div data-testid={props.testID} {...styled('view', props.style)}>
      {props.children}
    </div>
  );
}
