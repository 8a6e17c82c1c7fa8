import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/theme';

import { Card } from './Card';

/** A white card of rows with a line between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  line: { height: 1, marginHorizontal: 16, backgroundColor: palette.inset },
});
