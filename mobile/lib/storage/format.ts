/** Raise this when a stored shape changes, and migrate older values in `unwrap`. */
const FORMAT = 1;

export function wrap(data: object): string {
  return JSON.stringify({ format: FORMAT, data });
}

/** The stored object, or undefined when the value is damaged or from a newer release. */
export function unwrap<T extends object>(text: string): T | undefined {
  try {
    const { format, data } = JSON.parse(text) as { format?: number; data?: T | null };
    return format === FORMAT && data && typeof data === 'object' ? data : undefined;
  } catch {
    return undefined;
  }
}
