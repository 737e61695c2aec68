export const vehicle = {
  stats: { battery: 'Battery', faults: 'Faults', unknown: 'Unknown' },
  enterDetails: 'Enter its details',
  scanned: 'Scanned %{date}',
  partlyScanned: 'Partly scanned %{date}',
};
