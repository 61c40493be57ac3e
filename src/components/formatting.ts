import type { TFunction } from 'i18next';

import type { Settings } from '../core/settings/settings';

const M_PER_INCH = 0.0254;
const INCHES_PER_FOOT = 12;
const KMH_PER_MPH = 1.609344;
export const DEG_PER_QUARTER_TURN = 90;

/** Returns minutes and seconds, such as `0:44`. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.floor(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

export interface Formatters {
  readonly speedUnit: string;
  /** Returns the number alone; `speedUnit` goes with it. */
  formatSpeed(speedKmh: number): string;
  /** For gaps and corrections: to the centimeter or inch. */
  formatLength(lengthM: number): string;
  /** For the way ahead: in whole meters or feet. */
  formatDistance(distanceM: number): string;
  /** Rounds to quarter turns, such as `1¼ left`. */
  formatSteering(steeringWheelAngleDeg: number): string;
  formatDecimal(value: number): string;
}

export function createFormatters(
  t: TFunction,
  languageTag: string,
  units: Settings['units'],
): Formatters {
  const isMetric = units === 'kmh';
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });

  function formatMetricLength(lengthM: number): string {
    const centimeters = Math.max(1, Math.round(lengthM * 100));
    if (centimeters < 100) return t('units.centimeters', { value: centimeters });
    return t('units.meters', { value: decimalFormat.format(centimeters / 100) });
  }

  function formatImperialLength(lengthM: number): string {
    const totalInches = Math.max(1, Math.round(lengthM / M_PER_INCH));
    const feet = Math.floor(totalInches / INCHES_PER_FOOT);
    const inches = totalInches % INCHES_PER_FOOT;
    const parts = [
      feet > 0 && t('units.feet', { value: feet }),
      inches > 0 && t('units.inches', { value: inches }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  return {
    speedUnit: t(`units.${units}`),
    formatSpeed: (speedKmh) => String(Math.round(isMetric ? speedKmh : speedKmh / KMH_PER_MPH)),
    formatLength: isMetric ? formatMetricLength : formatImperialLength,
    formatDistance: (distanceM) =>
      isMetric
        ? t('units.meters', { value: Math.round(distanceM) })
        : t('units.feet', { value: Math.round(distanceM / M_PER_INCH / INCHES_PER_FOOT) }),
    formatSteering(steeringWheelAngleDeg) {
      const quarterCount =
        Math.abs(roundToQuarterTurnDeg(steeringWheelAngleDeg)) / DEG_PER_QUARTER_TURN;
      if (quarterCount === 0) return t('steering.straight');
      const wholeTurns = quarterCount < 4 ? '' : Math.floor(quarterCount / 4);
      const turns = `${wholeTurns}${['', '¼', '½', '¾'][quarterCount % 4]}`;
      return t(steeringWheelAngleDeg > 0 ? 'steering.left' : 'steering.right', { turns });
    },
    formatDecimal: (value) => decimalFormat.format(value),
  };
}

export function roundToQuarterTurnDeg(steeringWheelAngleDeg: number): number {
  const quarterCount = Math.round(Math.abs(steeringWheelAngleDeg) / DEG_PER_QUARTER_TURN);
  return Math.sign(steeringWheelAngleDeg) * quarterCount * DEG_PER_QUARTER_TURN;
}
