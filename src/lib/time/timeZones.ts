import { rawTimeZones } from '@vvo/tzdb';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const NUMERIC_FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

/** The zones of positions at sea. Their sign is inverted: Etc/GMT+5 is UTC−5. */
const FIXED_OFFSET_ZONE_PATTERN = /^Etc\/(?:UTC|GMT)([+-]\d+)?$/;

const formatters = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, number>();

/** Returns `timeZone`, then the zones that follow the same rules today. */
function listEquivalentZones(timeZone: string): string[] {
  const zone = rawTimeZones.find(({ group }) => group.includes(timeZone));
  const equivalentZones = rawTimeZones.filter(
    (other) =>
      other.rawOffsetInMinutes === zone?.rawOffsetInMinutes &&
      other.alternativeName === zone.alternativeName,
  );
  return [timeZone, ...(zone?.group ?? []), ...equivalentZones.map(({ name }) => name)];
}

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  for (const name of listEquivalentZones(timeZone)) {
    try {
      return new Intl.DateTimeFormat('en-GB', { ...NUMERIC_FIELDS, timeZone: name });
    } catch {
      // The phone's time zone database predates this name, as it can for Europe/Kyiv.
    }
  }
  throw new RangeError(`timeZone ${timeZone} is unknown on this device`);
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formatters.get(timeZone) ?? createFormatter(timeZone);
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Parses 01/05/2024, 18:00, and 01/05/2024, 6:00 pm, as iOS's 12-hour setting can rewrite it. */
function parseClockTimeMs(text: string): number {
  const [day, month, year, hour, minute] = text.split(/\D+/);
  const dayPeriod = /[ap]m/.exec(text.toLowerCase())?.[0];
  const hours = dayPeriod ? (Number(hour) % 12) + (dayPeriod === 'pm' ? 12 : 0) : Number(hour);
  return Date.parse(`${year}-${month}-${day}`) + hours * HOUR_MS + Number(minute) * MINUTE_MS;
}

function measureOffsetMinutes(instantMs: number, timeZone: string): number {
  // Hermes can reject these names on iOS, whose list of known zones omits them.
  const fixedOffsetMatch = FIXED_OFFSET_ZONE_PATTERN.exec(timeZone);
  if (fixedOffsetMatch) return 0 - Number(fixedOffsetMatch[1] ?? 0) * 60;

  const clockTimeMs = parseClockTimeMs(getFormatter(timeZone).format(instantMs));
  return clockTimeMs / MINUTE_MS - Math.floor(instantMs / MINUTE_MS);
}

function getMidnightOffsetMinutes(dayNumber: number, timeZone: string): number {
  const key = `${timeZone} ${dayNumber}`;
  const offset = midnightOffsets.get(key) ?? measureOffsetMinutes(dayNumber * DAY_MS, timeZone);
  midnightOffsets.set(key, offset);
  return offset;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the UTC offset of `timeZone` at `instantMs`. */
export function getOffsetMinutes(instantMs: number, timeZone: string): number {
  // Intl calls are slow on Hermes, so only a day with a transition is measured per instant.
  const dayNumber = Math.floor(instantMs / DAY_MS);
  const offset = getMidnightOffsetMinutes(dayNumber, timeZone);
  const hasTransition = offset !== getMidnightOffsetMinutes(dayNumber + 1, timeZone);
  return hasTransition ? measureOffsetMinutes(instantMs, timeZone) : offset;
}

/**
 * Returns the UTC offset of `timeZone` when its clocks show `clockTimeMs` (read as UTC).
 * A repeated or skipped clock time takes the offset from before the transition.
 */
export function getOffsetMinutesAtClockTime(clockTimeMs: number, timeZone: string): number {
  const earlierOffset = getOffsetMinutes(clockTimeMs - DAY_MS, timeZone);
  const laterOffset = getOffsetMinutes(clockTimeMs + DAY_MS, timeZone);
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => getOffsetMinutes(clockTimeMs - offset * MINUTE_MS, timeZone) === offset,
  );
  return validOffset ?? earlierOffset;
}

/** Returns the date of `instantMs` in `timeZone`, as YYYY-MM-DD. */
export function getZonedDate(instantMs: number, timeZone: string): string {
  const clockTimeMs = instantMs + getOffsetMinutes(instantMs, timeZone) * MINUTE_MS;
  return new Date(clockTimeMs).toISOString().slice(0, 10);
}
