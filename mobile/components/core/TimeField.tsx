import { formatTime } from '@swim/domain/time/format';
import type { TimeReading } from '@swim/domain/time/parse';
import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './AppText';
import { Stack } from './Stack';
import { TextField } from './TextField';

interface Props extends ComponentProps<typeof TextField> {
  /** The typed text as read by `readTime` or `readFinalTime`. */
  reading: TimeReading;
  readAsTestID?: string;
}

/** A swim time, typed in any spelling and shown as understood. */
export function TimeField({ reading, readAsTestID, ...field }: Props): ReactElement {
  return (
    <TextField figures inputMode="decimal" autoCorrect={false} placeholder="1:05.32" {...field}>
      {reading.ms !== undefined && (
        <Stack across="centre" gap={8}>
          <AppText look="detail">Read as</AppText>
          <AppText look="figure" testID={readAsTestID}>
            {formatTime(reading.ms)}
          </AppText>
        </Stack>
      )}
      {field.value && !field.problem && reading.problem ? (
        <AppText look="small" tint="quiet">
          {reading.problem}
        </AppText>
      ) : null}
    </TextField>
  );
}
