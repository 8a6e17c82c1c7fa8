import type { TipsReply, WeekReply } from '@swim/domain/api/replies';
import { tipsRequest, weekRequest } from '@swim/domain/api/requests';
import { counts } from '@swim/domain/bests';
import { MIN_SWIMS_FOR_TIPS, type TipsRequest, writeTips } from '@swim/domain/coaching/tips';
import { writeWeek } from '@swim/domain/coaching/week';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { requirePro } from '../account/plan';
import { DAY_MS, spend } from '../allowance';
import type { Context } from '../context';
import { among } from '../db/database';
import { records, type UserRow } from '../db/schema';
import { readBody, Refused } from '../http/refusal';
import { ownSwimmer } from '../swimmers/access';
import { living } from '../sync/rows';
import { FIXED_TIPS, FIXED_WEEK } from './standIn';

const TIPS_PER_DAY = 10;

function mondayInUtc(now: number): string {
  const daysSinceMonday = (new Date(now).getUTCDay() + 6) % 7;
  return new Date(now - daysSinceMonday * DAY_MS).toISOString().slice(0, 10);
}

/** All that advice may draw on: one swimmer's own records, for their Pro owner. */
async function historyOf(context: Context, user: UserRow, swimmerId: string): Promise<TipsRequest> {
  const now = context.now();
  const swimmer = await ownSwimmer(context.db, user, swimmerId);
  requirePro(user, now);
  const { kind, body } = records;
  const rows = await context.db
    .select({ kind, body })
    .from(records)
    .where(and(eq(records.swimmerId, swimmerId), among(kind, ['swim', 'goal']), isNotNull(body)));
  const swims = rows.flatMap((row) => living('swim', row) ?? []);
  const goals = rows.flatMap((row) => living('goal', row) ?? []);
  return { swimmer, swims, goals, now };
}

export function coachingRoutes(app: FastifyInstance, context: Context): void {
  const { standIn } = context.settings;

  app.post('/ai/tips', async (request): Promise<TipsReply> => {
    const { swimmerId } = readBody(tipsRequest, request);
    const history = await historyOf(context, request.user, swimmerId);
    const { swims, now } = history;
    if (swims.filter(counts).length < MIN_SWIMS_FOR_TIPS) {
      throw new Refused(422, 'too_few_swims', `Record ${MIN_SWIMS_FOR_TIPS}+ swims for tips`);
    }
    await spend(context.db, now, {
      key: `tips for ${swimmerId}`,
      most: TIPS_PER_DAY,
      until: (Math.floor(now / DAY_MS) + 1) * DAY_MS,
      refusal: {
        code: 'too_many_tips',
        message: `The day's ${TIPS_PER_DAY} tips for this swimmer are used. There are more after midnight UTC.`,
      },
    });
    const tips = standIn ? FIXED_TIPS : writeTips(history);
    return {
      text: tips.map(({ text }) => text).join('\n\n'),
      tips,
      basedOnSwimIds: [...new Set(tips.flatMap((tip) => tip.basedOnSwimIds))],
      createdAt: new Date(now).toISOString(),
    };
  });

  app.post('/plans/generate', async (request): Promise<WeekReply> => {
    const { swimmerId, weekStart } = readBody(weekRequest, request);
    const history = await historyOf(context, request.user, swimmerId);
    return {
      weekStart: weekStart ?? mondayInUtc(history.now),
      sessions: standIn ? FIXED_WEEK : writeWeek(history),
    };
  });
}
