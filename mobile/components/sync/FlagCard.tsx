import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Icon } from '../core/Icon';
import { ProblemText } from '../core/ProblemText';
import { Stack } from '../core/Stack';

interface Props {
  title: string;
  body: string;
  problem?: string;
  children: ReactNode;
}

/** The frame of anything in sync that only the user can settle. */
export function FlagCard({ title, body, problem, children }: Props): ReactElement {
  return (
    <Card testID="sync-flag">
      <Stack across="centre">
        <Icon name="flag" tint="slower" />
        <AppText role="heading" look="card">
          {title}
        </AppText>
      </Stack>
      <AppText look="small" tint="quiet">
        {body}
      </AppText>
      {children}
      <ProblemText>{problem}</ProblemText>
    </Card>
  );
}
