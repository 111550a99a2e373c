import { clearOffsetCache } from '@/app/domain/time/utcOffset';

const NativeDateTimeFormat = Intl.DateTimeFormat;

/**
 * Replaces Intl.DateTimeFormat with that of another device, and returns a log of its use. The
 * formatter has no method but format.
 *
 * - unknownTzIds: ids for which the constructor throws RangeError.
 * - rulesByTzId: ids that follow the rules of another zone.
 * - optionOverrides: options that replace the requested ones.
 */
export function installFakeIntl({
  unknownTzIds = [],
  rulesByTzId = {},
  optionOverrides = {},
} = {}) {
  const log = { constructedTzIds: [], formatCallCount: 0 };
  Intl.DateTimeFormat = function FakeDateTimeFormat(locale, { timeZone, ...options }) {
    log.constructedTzIds.push(timeZone);
    if (unknownTzIds.includes(timeZone)) throw new RangeError(`Invalid timeZone: ${timeZone}`);
    const formatter = new NativeDateTimeFormat(locale, {
      ...options,
      ...optionOverrides,
      timeZone: rulesByTzId[timeZone] ?? timeZone,
    });
    return {
      format(instant) {
        log.formatCallCount += 1;
        return formatter.format(instant);
      },
    };
  };
  clearOffsetCache();
  return log;
}

export function restoreIntl() {
  Intl.DateTimeFormat = NativeDateTimeFormat;
  clearOffsetCache();
}
