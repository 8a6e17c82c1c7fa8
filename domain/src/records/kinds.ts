import type * as z from 'zod';

import { type Goal, goalSchema } from './goal';
import { type Meet, type MeetEvent, meetEventSchema, meetSchema } from './meet';
import { type Swim, swimSchema } from './swim';
import { type Swimmer, swimmerSchema } from './swimmer';
import { type TrainingPlan, trainingPlanSchema } from './trainingPlan';

/** Every kind of synced record, parents before children. */
export const KINDS = ['swimmer', 'meet', 'event', 'swim', 'goal', 'plan'] as const;
export type Kind = (typeof KINDS)[number];

export interface RecordOf {
  swimmer: Swimmer;
  meet: Meet;
  event: MeetEvent;
  swim: Swim;
  goal: Goal;
  plan: TrainingPlan;
}

/** A record with its kind, so that testing `kind` narrows `record`. */
export type Kinded<K extends Kind = Kind> = { [P in K]: { kind: P; record: RecordOf[P] } }[K];

export const SCHEMAS: { [K in Kind]: z.ZodType<RecordOf[K]> } = {
  swimmer: swimmerSchema,
  meet: meetSchema,
  event: meetEventSchema,
  swim: swimSchema,
  goal: goalSchema,
  plan: trainingPlanSchema,
};
