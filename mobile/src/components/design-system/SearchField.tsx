import Search from 'lucide-react-native/icons/search';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';

/** Its label is also its placeholder, unless one is given. */
export const SearchField = (props: FieldProps) => (
  <Field
    placeholder={props.label}
    hideLabel
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    leading={<Icon glyph={Search} tone="muted" small />}
    {...props}
  />
);
