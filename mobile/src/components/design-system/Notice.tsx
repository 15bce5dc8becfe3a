import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '#/format/errors';
import { colors, radii, space } from '#/theme';
import { Card } from './Section';
import { Text } from './Text';
import { useSpoken } from './useSpoken';

interface Props {
  testID: string;
  /** Nothing shows while this is empty. */
  message: string | null | undefined;
  danger?: boolean;
  children?: ReactNode;
}

/** A message in the flow of a page, such as a form's refusal. */
export function Notice({ testID, message, danger, children }: Props) {
  useSpoken(message);
  if (!message) return null;
  return (
    <Card testID={testID} style={[styles.notice, danger && styles.danger]}>
      <Text
        role={danger ? 'alert' : 'status'}
        aria-live="polite"
        variant="small"
        tone={danger ? 'danger' : 'default'}
      >
        {message}
      </Text>
      {children}
    </Card>
  );
}

/** Why a call failed, for as long as there is an `error`. */
export const ErrorNotice = ({ testID, error }: { testID: string; error: Error | null }) => (
  <Notice testID={testID} message={error && describeError(error)} danger />
);

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radii.tile },
  danger: { backgroundColor: colors.dangerSurface },
});
