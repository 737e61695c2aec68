export const vehicle = {
  stats: { battery: 'Battery', faults: 'Faults' },
  scanned: 'Scanned %{date}',
  partlyScanned: 'Partly scanned %{date}',
  compatibility: 'What works on this car',
};
