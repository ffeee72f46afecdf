import { getKnownDriveEnergy } from '../../analytics/totals';
import { describeError } from '../../i18n/labels';

/** Joins the truthy `parts` into one caption. */
export const joinCaption = parts => parts.filter(Boolean).join(' · ');

/** The caption of a history tile whose query has no data. */
export function describeMissingData(t, error) {
  return error ? describeError(t, error).title : t('common.loading');
}

/** Returns null when `coverage` is 'complete'. */
export function describeCoverage(t, coverage) {
  return coverage === 'complete' ? null : t(`dashboard.coverage.${coverage}`);
}

export function describeDriveTotals(t, formatter, { totals, coverage }) {
  const coverageText = describeCoverage(t, coverage);
  if (totals.driveCount === 0) {
    return coverageText ?? t('dashboard.driveTotals.none');
  }
  const energyKwh = getKnownDriveEnergy(totals);
  return joinCaption([
    t('common.driveCount', { count: totals.driveCount }),
    energyKwh !== null && formatter.formatQuantity('energy', energyKwh),
    coverageText,
  ]);
}
