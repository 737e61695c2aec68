export const history = {
  chooseVehicle: 'Choose a vehicle',
  changeVehicle: '%{name}, change vehicle',
  filterLabel: 'Kind of entry',
  filters: {
    all: 'All',
    scan: 'Scans',
    write: 'Changes',
    procedure: 'Service',
    snapshot: 'Snapshots',
    usedCarCheck: 'Checks',
  },
  showAll: 'Show everything',
  scanCar: 'Scan the car',
  noVehicle: {
    title: 'No history yet',
    message: 'Add a vehicle, and its scans, changes and service procedures are kept here.',
    action: 'Add a vehicle',
  },
  empty: {
    all: {
      title: 'Nothing recorded yet',
      message: 'Every scan, change, procedure, snapshot and check of this car is kept here.',
    },
    scan: { title: 'No scans yet', message: 'Scan the car in Diagnose to see its faults here.' },
    write: {
      title: 'No changes yet',
      message: 'Settings that you change or restore in Customize are listed here.',
    },
    procedure: {
      title: 'No procedures yet',
      message: 'Each procedure that you run in Service is listed here with its result.',
    },
    snapshot: {
      title: 'No snapshots yet',
      message: 'Save a snapshot in Live data to keep the values of that moment.',
    },
    usedCarCheck: {
      title: 'No checks yet',
      message: 'Run the used-car check from the Vehicle tab to get a report.',
    },
  },
  loadError: {
    title: 'Could not open the history',
    message: 'Nothing has been deleted. Try again, or restart the app.',
  },
  pageError: 'Some entries could not be loaded.',
  missing: {
    title: 'This entry has been deleted',
    message: 'It may have been deleted together with its vehicle.',
    action: 'Back to History',
  },
  export: {
    action: 'Export',
    share: 'Share',
    message: 'It includes the car’s name, and its VIN and registration if you saved them.',
    pdf: { title: 'Share as PDF', subtitle: 'An A4 report to send or print' },
    mail: { title: 'Send by e-mail', subtitle: 'Opens a draft with the text' },
    text: { title: 'Share as text', subtitle: 'A text file for any other app' },
    noMailApp: 'No e-mail app is set up. Choose another app',
    prepareFailed: {
      title: 'Could not create the export',
      message: 'Check that the phone has free space, then try again.',
    },
    openFailed: 'The export could not be opened. Try again, or pick another way to share it.',
  },
  document: {
    model: 'Vehicle',
    engine: 'Engine',
    registration: 'Registration',
    vin: 'VIN',
    footer:
      'Made with Telltale from what the car reported at the time. It does not replace an inspection by a mechanic.',
  },
  scan: {
    title: 'Scan',
    fullTitle: 'Full scan',
    newFaults: { one: '%{count} new since last scan', other: '%{count} new since last scan' },
    unreadModules: 'Modules not fully read',
    healthyModules: 'Modules without faults',
    noEmissionFaults: 'No emission faults',
    clearedCount: '%{count} cleared',
    cleared: {
      one: '%{count} fault was cleared, and the car has not retested it yet',
      other: '%{count} faults were cleared, and the car has not retested them yet',
    },
    clearFailed: 'Clearing was tried, but the codes were not confirmed as cleared.',
    overlap: {
      one: '%{count} fault is listed under both a standard code and a maker’s number, and counted once.',
      other:
        '%{count} faults are listed under both a standard code and a maker’s number, and counted once.',
    },
  },
  procedure: { abortedAfter: 'after %{duration}' },
  usedCarCheck: {
    flagged: { one: '%{count} question', other: '%{count} questions' },
    passed: 'Passed',
    notRead: 'Incomplete',
    overview: 'At a glance',
    flaggedEvidence: 'Flagged',
  },
  snapshot: {
    valueCount: { one: '%{count} value', other: '%{count} values' },
  },
};
