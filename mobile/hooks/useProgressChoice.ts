import { type EventLog, lastSwum } from '@swim/domain/progress/eventLogs';
import { type EventSeason, eventSeason } from '@swim/domain/progress/eventSeason';
import { type Season, seasonsWith } from '@swim/domain/progress/seasons';
import type { Swim } from '@swim/domain/records/swim';
import { useMemo, useState } from 'react';

import { useAccountState } from '@/store/hooks';

export interface ShownEvent extends EventSeason<Swim> {
  log: EventLog<Swim>;
  /** Those in which the event was swum, newest first. */
  seasons: Season[];
  /** Undefined for all time. */
  season: Season | undefined;
}

interface ProgressChoice {
  /** Undefined for a swimmer with no swims. */
  shown: ShownEvent | undefined;
  chooseEvent: (key: string) => void;
  chooseSeason: (season: Season | undefined) => void;
}

/** The event and season on show: until others are chosen, those of the latest swim. */
export function useProgressChoice(logs: EventLog<Swim>[]): ProgressChoice {
  const seasonStart = useAccountState((state) => state.preferences.seasonStart);
  const [key, chooseEvent] = useState<string>();
  const [year, setYear] = useState<number | 'all'>();
  const log = logs.find((each) => each.key === key) ?? lastSwum(logs);
  const shown = useMemo(() => {
    if (!log) return undefined;
    const seasons = seasonsWith(log.swims, seasonStart);
    const season =
      year === 'all' ? undefined : (seasons.find((each) => each.year === year) ?? seasons[0]);
    return { log, seasons, season, ...eventSeason(log.swims, log.latest, season) };
  }, [log, seasonStart, year]);
  return { shown, chooseEvent, chooseSeason: (season) => setYear(season?.year ?? 'all') };
}
