export const vehicle = {
  stats: { battery: 'Battery', faults: 'Faults', unknown: 'Unknown' },
  enterDetails: 'Enter vehicle details',
  scanned: 'Scanned %{date}',
  partlyScanned: 'Partly scanned %{date}',
};
