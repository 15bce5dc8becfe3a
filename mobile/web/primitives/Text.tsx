import type { TextProps } from 'react-native';
import { Text as FullText } from 'react-native-web';
import { styled } from './styled';

/** The last two mean nothing in a browser. */
const PLAIN_PROPS = new Set([
  ...['style', 'children', 'testID', 'numberOfLines'],
  ...['maxFontSizeMultiplier', 'adjustsFontSizeToFit'],
]);

/** A bare `div`, unless a prop asks for more. */
export function Text(props: TextProps) {
  for (const name in props) if (!PLAIN_PROPS.has(name)) return <FullText {...props} />;
  const { numberOfLines: lines = 0 } = props;
  const { className, style } = styled(
    lines === 1 ? 'text one-line' : lines > 1 ? 'text clamped' : 'text',
    props.style,
  );
  return (
    <div
      dir="auto"
      data-testid={props.testID}
      className={className}
      style={lines > 1 ? { ...style, WebkitLineClamp: lines } : style}
    >
      {props.children}
    </div>
  );
}
