import { isOdometerUnitUncertain } from '../../catalog/usedCarReport/odometerUnits';
import { QUANTITIES, type QuantityId } from '../../catalog/liveData/quantities';
import type { MileageRecord } from '../../db/usedCarFindings';
import { groupBy } from '../../groupBy';
import { getByteCount } from '../../protocol/signal';
import { KILOMETRES_PER_MILE } from '../../units/convertMeasurement';
import type { ParameterReading } from '../liveData/liveParameter';
import type { CarRecords } from './carRecords';
import { getModuleReference } from './evidence';

const SOURCES_BY_QUANTITY: Partial<Record<QuantityId, MileageRecord['source']>> = {
  odometer: 'odometer',
  odometerAtBrakeDrying: 'brakeDrying',
  batteryInstallationOdometer: 'batteryInstallation',
  distanceSinceInspection: 'inspectionCounter',
};

export const MILEAGE_QUANTITIES = Object.keys(SOURCES_BY_QUANTITY) as QuantityId[];

const VALUES_PER_BYTE = 256;
/** The two highest raw values of a counter mean "saturated" or "not available". */
const RESERVED_RAW_VALUE_COUNT = 2;
/** The coarsest step in which a module stores the mileage of a fault (BMW E-series diesel). */
const FAULT_RESOLUTION_KM = 8;

/** The mileage at which the counter overflows to zero. */
function getWrapKm({ layouts, resolution }: ParameterReading): number {
  const byteCount = Math.min(...layouts.map(({ format }) => getByteCount(format)));
  return VALUES_PER_BYTE ** byteCount * resolution;
}

function isSaturated(reading: ParameterReading): boolean {
  return reading.value >= getWrapKm(reading) - RESERVED_RAW_VALUE_COUNT * reading.resolution;
}

function listCounterRecords({ readings, scan }: CarRecords): MileageRecord[] {
  const usableReadings = readings.filter((reading) => reading.value > 0 && !isSaturated(reading));
  return groupBy(usableReadings, ({ id }) => id).flatMap((layoutReadings) => {
    const [reading] = layoutReadings;
    const source = SOURCES_BY_QUANTITY[reading.quantity];
    if (!source) return [];
    const isUnitUncertain = isOdometerUnitUncertain(scan.family, reading);
    return {
      module: getModuleReference(reading.module),
      source,
      candidatesKm: layoutReadings.flatMap(({ value }) =>
        isUnitUncertain ? [value, value * KILOMETRES_PER_MILE] : value,
      ),
      resolutionKm: reading.resolution,
      wrapKm: source === 'odometer' ? getWrapKm(reading) : null,
    };
  });
}

function listFaultRecords({ faultMileages }: CarRecords): MileageRecord[] {
  const { min, max } = QUANTITIES.odometer;
  return faultMileages
    .filter(({ mileageKm }) => mileageKm >= min && mileageKm <= max)
    .map(({ module, mileageKm }) => ({
      module,
      source: 'fault',
      candidatesKm: [mileageKm],
      resolutionKm: FAULT_RESOLUTION_KM,
      wrapKm: null,
    }));
}

/** Every usable mileage in the car. Zero, saturated and "not available" values are left out. */
export function listMileageRecords(records: CarRecords): MileageRecord[] {
  return [...listCounterRecords(records), ...listFaultRecords(records)];
}
