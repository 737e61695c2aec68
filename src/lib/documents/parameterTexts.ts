import { QUANTITIES, type QuantityId } from '../catalog/liveData/quantities';
import type { ParameterSummary } from '../db/liveParameters';
import type { Localizer } from '../i18n/localizer';
import { matchesSearchQuery } from '../i18n/normalizeSearchText';
import type { MeasurementParts } from '../i18n/numberFormatters';

/** `value` is in the canonical unit of `quantity`. A flag reads "Yes" or "No". */
export function formatQuantityParts(
  localizer: Localizer,
  quantity: QuantityId,
  value: number,
): MeasurementParts {
  const { unit, fractionDigits, isFlag } = QUANTITIES[quantity];
  if (isFlag) {
    return { value: localizer.formatMessage(value ? 'liveData.yes' : 'liveData.no'), unit: '' };
  }
  return localizer.formatMeasurementParts({ value, unit }, fractionDigits);
}

export function formatQuantity(localizer: Localizer, quantity: QuantityId, value: number): string {
  const { unit, fractionDigits, isFlag } = QUANTITIES[quantity];
  return isFlag
    ? formatQuantityParts(localizer, quantity, value).value
    : localizer.formatMeasurement({ value, unit }, fractionDigits);
}

/** Keeps the parameters whose label, group, module or unit contains every word of `searchText`. */
export function searchParameters(
  { formatMessage }: Localizer,
  parameters: readonly ParameterSummary[],
  searchText: string,
): ParameterSummary[] {
  return parameters.filter(({ quantity, moduleKind }) => {
    // The quantity id adds the American spelling "tire".
    const names = [
      quantity,
      formatMessage(`quantities.${quantity}`),
      formatMessage(`liveData.groups.${QUANTITIES[quantity].group}`),
      formatMessage(`modules.${moduleKind}`),
      QUANTITIES[quantity].unit,
    ];
    return matchesSearchQuery(names.join(' '), searchText);
  });
}
