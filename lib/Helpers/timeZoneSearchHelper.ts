import type {TimeZoneResponse} from '../../types/ApiSchema';
import {
  createZoneSettings,
  formatTimeZoneCity,
  getUtcOffsetMinutes,
} from './timeZoneHelper';

/** Common names of countries that the zone database names differently. */
const COUNTRY_ALIASES = new Map<string | null, string>([
  ['Britain (UK)', 'United Kingdom, England, Scotland, Wales'],
  ['United Arab Emirates', 'UAE'],
  ['United States', 'US, USA'],
]);

/** Returns the line under a zone's city, without a comment that repeats the country. */
export function describeTimeZone(
  {countryName, comment}: TimeZoneResponse,
  isDeviceZone: boolean,
): string {
  const region = comment?.includes(countryName ?? '') ? null : comment;
  return [countryName, isDeviceZone ? 'This phone' : region]
    .filter(Boolean)
    .join(' · ');
}

/** Splits `text` into lower-case words without accents or punctuation. */
function splitIntoWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s/_().,;&-]+/)
    .filter(Boolean);
}

/**
 * Puts `suggestedNames` first and the other zones in order of city. A suggested
 * name can be a legacy alias, which `zones` does not list.
 */
export function sortTimeZones(
  zones: TimeZoneResponse[],
  suggestedNames: string[],
  currentTime: Date,
): TimeZoneResponse[] {
  const suggestedZones = [...new Set(suggestedNames)].map(
    name =>
      zones.find(zone => zone.name === name) ?? {
        name,
        countryName: null,
        comment: null,
        utcOffsetMinutes: getUtcOffsetMinutes(
          currentTime,
          createZoneSettings(name, currentTime),
        ),
      },
  );
  const otherZones = zones
    .filter(zone => !suggestedNames.includes(zone.name))
    .sort((first, second) =>
      formatTimeZoneCity(first.name) < formatTimeZoneCity(second.name) ? -1 : 1,
    );
  return [...suggestedZones, ...otherZones];
}

/** Returns the zones in which each word of `query` starts a word, whole-word matches first. */
export function searchTimeZones(
  zones: TimeZoneResponse[],
  query: string,
): TimeZoneResponse[] {
  const terms = splitIntoWords(query);
  const wholeWordMatches = [];
  const prefixMatches = [];
  for (const zone of zones) {
    const words = splitIntoWords(
      [
        zone.name,
        zone.countryName,
        COUNTRY_ALIASES.get(zone.countryName),
        zone.comment,
      ].join(' '),
    );
    if (terms.every(term => words.includes(term))) {
      wholeWordMatches.push(zone);
    } else if (terms.every(term => words.some(word => word.startsWith(term)))) {
      prefixMatches.push(zone);
    }
  }
  return [...wholeWordMatches, ...prefixMatches];
}
