import { WEEKDAY_ABBREVIATIONS } from '../time/calendar';
import { WEEKDAY_NAMES } from './date';
import { formatCount } from './text';

const WEEKDAY_PATTERN = new RegExp(`\\b(${WEEKDAY_ABBREVIATIONS.join('|')})\\b`, 'g');

/**
 * Rewrites the app's abbreviations for screen readers, which pronounce "10m" as meters.
 * text must not contain a user's label.
 */
export function expandAbbreviations(text: string): string {
  return text
    .replace(/ 00m\b/g, '')
    .replace(/\b(\d+)h\b/g, (_, hours) => formatCount(Number(hours), 'hour'))
    .replace(/\b(\d+)m\b/g, (_, minutes) => formatCount(Number(minutes), 'minute'))
    .replace(WEEKDAY_PATTERN, (name) => WEEKDAY_NAMES[WEEKDAY_ABBREVIATIONS.indexOf(name)])
    .replaceAll('–', ' to ')
    .replaceAll(' · ', ', ');
}
