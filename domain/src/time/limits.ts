const SHORTEST_SWIM_MS = 9_000;
export const LONGEST_SWIM_MS = 3_600_000;

/** Why a final time cannot be a swim, or undefined when it can. */
export function totalProblem(totalMs: number): string | undefined {
  if (totalMs < SHORTEST_SWIM_MS) return 'That is under 9 seconds, too short for a swim.';
  if (totalMs > LONGEST_SWIM_MS) return 'That is over an hour, too long for a swim.';
  return undefined;
}
