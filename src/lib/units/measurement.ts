/** Canonical metric units. Operations and stored rows use only these. */
export type Unit =
  | 'km'
  | 'km/h'
  | '°C'
  | 'kPa'
  | 'hPa'
  | 'V'
  | 'A'
  | 'mA'
  | 'Ah'
  | 'mΩ'
  | '%'
  | 'rpm'
  | 'Nm'
  | '°'
  | 'g'
  | 'g/s'
  | 'l'
  | 'l/h'
  | 'mm'
  | 'ms'
  | 's'
  | 'min'
  | 'h'
  | 'days'
  | 'count'
  | 'ratio';

export interface Measurement {
  value: number;
  unit: Unit;
}

export interface UnitPreferences {
  distance: 'km' | 'mi';
  temperature: '°C' | '°F';
  pressure: 'bar' | 'kPa' | 'psi';
}
