import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import Card from './Card';

/** A card with a separator between its children. */
export default function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0 },
  separator: { height: 1, backgroundColor: colors.separator },
}));
