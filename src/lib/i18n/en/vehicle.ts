export const vehicle = {
  stats: { battery: 'Battery', faults: 'Faults', unknown: 'Unknown' },
  enterDetails: 'Enter vehicle details',
  missingModel: {
    title: 'Which model is it?',
    message: 'Add it to see the settings and service procedures for this car.',
  },
  scanned: 'Scanned %{date}',
  partlyScanned: 'Partly scanned %{date}',
};
