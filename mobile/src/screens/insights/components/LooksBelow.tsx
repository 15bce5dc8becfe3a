import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readableColumn } from '#/components/design-system/Screen';
import type { Scope } from '#/components/insights/scope';
import { ColumnGrid } from '#/components/looks/LookGrid';
import { GRID_INSET } from '#/components/looks/LookGrid';
import type { LookView } from '#/state/lookbook/lookbook';
import { space } from '#/theme';

interface Props {
  testID: string;
  scope: Scope;
  looks: readonly LookView[];
  children: ReactNode;
}

/** A page of text and figures that runs on into a grid of the Looks behind them. */
export function LooksBelow({ testID, scope, looks, children }: Props) {
  const header = (
    <View style={styles.fullWidth}>
      <PageTop>{children}</PageTop>
    </View>
  );
  return <ColumnGrid {...{ testID, looks, header }} onPress={scope.openLook} />;
}

export const PageTop = ({ children }: { children: ReactNode }) => (
  <View style={[readableColumn, styles.top]}>{children}</View>
);

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -GRID_INSET },
  top: { gap: space.lg, paddingBottom: space.sm },
});
