import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { ProblemText } from './ProblemText';
import { Stack } from './Stack';

export interface LabelProps {
  label: string;
  /** At the right of the label. */
  aside?: string;
  problem?: string;
  /** Its share of a row of fields. */
  grow?: number;
}

/** A field or section under its small label, with its error below. */
export function Labelled(props: LabelProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap={7} grow={props.grow}>
      <Stack across="spread">
        <AppText look="label">{props.label}</AppText>
        {props.aside ? (
          <AppText look="label" align="right">
            {props.aside}
          </AppText>
        ) : null}
      </Stack>
      {props.children}
      <ProblemText>{props.problem}</ProblemText>
    </Stack>
  );
}
