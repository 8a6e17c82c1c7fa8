import type { ReactElement } from 'react';

import { AppText } from '../core/AppText';
import { Stack } from '../core/Stack';

export function RecordSummary({
  lines: [headline, ...details],
}: {
  lines: string[];
}): ReactElement {
  return (
    <Stack gap={2}>
      <AppText look="largeFigure">{headline}</AppText>
      {details.length > 0 && <AppText look="detail">{details.join('\n')}</AppText>}
    </Stack>
  );
}
