export const vehicle = {
  stats: { battery: 'Battery', faults: 'Faults', unknown: 'Unknown' },
  scanned: 'Scanned %{date}',
  partlyScanned: 'Partly scanned %{date}',
};
