/** Swimming drops the thousandths; it never rounds them. */
export function truncateToHundredths(ms: number): number {
  return Math.floor(ms / 10) * 10;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `34.90`, `1:05.32` */
export function formatTime(ms: number): string {
  const hundredths = Math.floor(ms / 10);
  const minutes = Math.floor(hundredths / 6000);
  const seconds = Math.floor(hundredths / 100) % 60;
  const whole = minutes > 0 ? `${minutes}:${twoDigits(seconds)}` : String(seconds);
  return `${whole}.${twoDigits(hundredths % 100)}`;
}

/** `−0.30` when faster, `+1.20` when slower, `0.00` when level. */
export function formatGap(ms: number): string {
  const size = formatTime(Math.abs(ms));
  if (Math.abs(ms) < 10) return size;
  return `${ms < 0 ? '−' : '+'}${size}`;
}
