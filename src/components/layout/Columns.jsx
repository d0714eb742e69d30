import { Children } from 'react';

import Row from './Row';
import Stack from './Stack';
import { useIsWide } from './useIsWide';

/** Its children side by side on a wide window, and one under the other on a phone. */
const Columns = ({ children }) =>
  useIsWide() ? (
    <Row gap="lg" align="flex-start">
      {Children.toArray(children).map((column) => (
        <Stack key={column.key} gap="lg" fill>
          {column}
        </Stack>
      ))}
    </Row>
  ) : (
    children
  );

export default Columns;
