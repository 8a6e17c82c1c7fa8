import type { Performance } from '@swim/domain/records/swim';
import { STROKE_GUIDES } from '@swim/domain/strokes/guides';
import type { ReadOutTable } from '@swim/domain/strokes/types';
import type { ReactElement } from 'react';

import { useAccountState } from '@/store/hooks';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { FigureTable } from '../core/FigureTable';
import { Stack } from '../core/Stack';

interface Props {
  swim: Performance;
  /** The swim that gaps are measured against. */
  best: Performance | undefined;
}

const draw = (table: ReadOutTable): ReactElement => (
  <FigureTable key={table.headings.join()} {...table} />
);

/** What the swim's stroke makes of its splits: its main table, its findings, then the long tables. */
export function ReadOutCards({ swim, best }: Props): ReactElement {
  const units = useAccountState((state) => state.preferences.units);
  const { tables, facts } = STROKE_GUIDES[swim.stroke].readOut(swim, best, units);
  return (
    <>
      {tables.slice(0, 1).map(draw)}
      {facts.length > 0 && (
        <Card>
          {facts.map(({ label, value, note }) => (
            <Stack key={label} gap={2}>
              <Stack across="spread">
                <AppText look="strong">{label}</AppText>
                <AppText look="figure" align="right">
                  {value}
                </AppText>
              </Stack>
              {note ? (
                <AppText look="small" tint="quiet">
                  {note}
                </AppText>
              ) : null}
            </Stack>
          ))}
        </Card>
      )}
      {tables.slice(1).map(draw)}
    </>
  );
}
