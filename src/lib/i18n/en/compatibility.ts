export const compatibility = {
  title: 'Compatibility',
  question: 'Is my car supported?',
  invitation: 'Check before you connect',
  prompt: 'Choose the make, model and year to see what Telltale can do.',
  addVehicle: 'Add this vehicle',
  summary: 'What works on this car',
  groups: {
    customizations: 'Customize',
    diagnostics: 'Diagnose',
    liveData: 'Live data',
    service: 'Service',
  },
  itemCounts: {
    customizations: { one: '%{count} setting', other: 'Up to %{count} settings' },
    diagnostics: { one: '%{count} module', other: 'Up to %{count} modules' },
    liveData: { one: '%{count} value', other: 'Up to %{count} values' },
    service: { one: '%{count} procedure', other: '%{count} procedures' },
  },
  genericDiagnostics: 'Engine and emission faults',
  coverage: {
    knownModel:
      'Equipment varies from car to car, so a tool is “expected” until your car confirms it.',
    unknownModel:
      'We do not know this model and year. Telltale will try everything it can read on this make.',
    preCan: 'This generation has older electronics, so Telltale reads only standard engine data.',
    otherMake: 'On other makes, Telltale reads the standard engine data that every car provides.',
  },
  unavailableReasons: {
    knownModel: 'Nothing verified for this car',
    unknownModel: 'Needs a model that we know',
    preCan: 'Needs newer electronics',
    otherMake: 'Only for supported makes',
  },
  expected: 'Expected',
  confirmed: 'Confirmed',
  notAvailable: 'Not available',
  notAvailableOnCar: 'Not available. %{reason}.',
  notAvailableYet: 'Not available yet',
  procedures: 'Service procedures',
};
