import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../cards/Card';
import { Divider } from '../layout/Divider';

/** A card of a few rows with dividers. Use VirtualList where the rows can be many. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
});
