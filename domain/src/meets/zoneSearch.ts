import { isKnownZone } from './wallClock';
import { ZONE_NAMES } from './zoneNames';

const MOST_MATCHES = 6;

/** What people call the zones where most meets are swum. */
const ALSO_KNOWN_AS: Record<string, string> = {
  'America/New_York': 'US Eastern time ET EST EDT',
  'America/Chicago': 'US Central time CT CST CDT',
  'America/Denver': 'US Mountain time MT MST MDT',
  'America/Phoenix': 'US Arizona',
  'America/Los_Angeles': 'US Pacific time PT PST PDT California',
  'Pacific/Honolulu': 'US Hawaii',
  'Europe/London': 'UK Britain England Scotland Wales GMT BST',
  'Europe/Paris': 'France Central European time CET CEST',
  'Europe/Berlin': 'Germany Central European time CET CEST',
  'Asia/Kolkata': 'India IST',
  'Asia/Shanghai': 'China Beijing',
  'Asia/Tokyo': 'Japan',
  'Australia/Sydney': 'AEST AEDT',
  'Pacific/Auckland': 'New Zealand',
  UTC: '',
};

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z]+/g) ?? [];

/** The zones known to this phone with a word that begins with each word typed. */
export function searchZones(typed: string): string[] {
  const wanted = wordsOf(typed.slice(0, 64));
  if (wanted.length === 0) return [];
  return [...new Set([...Object.keys(ALSO_KNOWN_AS), ...ZONE_NAMES])]
    .filter((zone) => {
      const words = wordsOf(`${zone} ${ALSO_KNOWN_AS[zone] ?? ''}`);
      return wanted.every((start) => words.some((word) => word.startsWith(start)));
    })
    .slice(0, MOST_MATCHES)
    .filter(isKnownZone);
}
