export const diagnostics = {
  title: 'Diagnose',
  actions: {
    scan: 'Scan all modules',
    scanAgain: 'Scan again',
    stop: 'Stop scan',
    clear: 'Clear codes',
    retry: 'Retry',
    retryModule: 'Read %{moduleName} again',
    readAgain: 'Read again',
  },
  start: {
    title: 'Find out what the car knows',
    message:
      'Telltale reads the fault codes in every module it can reach and explains them. Scanning changes nothing in the car.',
    tip: 'Keep the ignition on. It usually takes less than half a minute.',
  },
  progress: {
    label: 'Scan progress',
    starting: 'Asking the car for its modules',
    reading: 'Reading: %{moduleName}',
    searching: 'Looking for other modules',
    scanTitle: 'Scanning',
    clearTitle: 'Clearing codes',
    clearing: 'Saving freeze frames, then clearing',
    rescanTitle: 'Checking the result',
    modulesRead: {
      one: '%{count} module read',
      other: '%{count} modules read',
    },
  },
  result: {
    faults: {
      one: 'fault %{inModules}',
      other: 'faults %{inModules}',
    },
    inModules: {
      one: 'in %{count} module',
      other: 'in %{count} modules',
    },
    cleared: {
      one: 'fault cleared, not yet retested',
      other: 'faults cleared, not yet retested',
    },
    noFaults: 'faults found',
    noFaultsPartial: 'faults in the modules that were read',
    answered: {
      one: '%{answeredCount} of %{count} module answered',
      other: '%{answeredCount} of %{count} modules answered',
    },
    needsAttention: 'Needs attention',
    healthy: 'No faults · %{moduleCount}',
    healthyEmissions: 'No emission faults · %{moduleCount}',
    skipped: 'Not read · %{moduleCount}',
    more: 'More',
    cancelled: {
      title: 'The scan was stopped',
      message: 'Scan again to read the remaining modules.',
    },
    interrupted: {
      title: 'The scan was interrupted',
      message: 'This is what was read until then. Scan again for the full result.',
    },
    missing: {
      title: 'This result is no longer stored',
      message: 'Scan the car to get a new one.',
    },
  },
  limitations: {
    title: 'Some modules are out of reach',
    tp20: 'Older Volkswagen Group modules cannot be read by Telltale, and they may hold faults.',
    kLine:
      'On older cars some use a separate wire that Telltale cannot read, and they may hold faults.',
    secondCanBus:
      'Many Fords keep the brakes, airbags or body on a second network that Telltale cannot read. They may hold faults.',
    genericObd:
      'On this car Telltale reads engine and emission faults only. Brakes, airbags and other systems were not checked.',
    unaddressableNodes:
      'The car lists further modules that Telltale cannot read. They may hold faults.',
    adapter:
      'This adapter cannot talk to some of the car’s modules. Use a genuine adapter to read them.',
  },
  module: {
    title: 'Module',
    unidentified: 'Module %{address}',
    faultCount: {
      one: '%{count} fault',
      other: '%{count} faults',
    },
    statusCounts: {
      active: {
        one: '%{count}\u00a0active',
        other: '%{count}\u00a0active',
      },
      stored: {
        one: '%{count}\u00a0stored',
        other: '%{count}\u00a0stored',
      },
      pending: {
        one: '%{count}\u00a0pending',
        other: '%{count}\u00a0pending',
      },
    },
    noFaults: 'No faults',
    noFaultsMessage: 'This module reported no fault codes in this scan.',
    faults: 'Faults',
    makerNumbers: 'Under the maker’s numbers',
    overlap: {
      one: '%{count} of these is a fault listed above and is not counted twice. The car does not say which.',
      other:
        '%{count} of these are faults listed above and are not counted twice. The car does not say which is which.',
    },
    software: 'software %{version}',
    address: 'Module address',
  },
  unread: {
    partial: {
      title: 'Emission faults only',
      message:
        'The module gave its emission codes but not its full fault memory, so it may hold other faults.',
    },
    skipped: {
      title: 'Not read',
      message: 'The scan ended before it reached this module.',
    },
    noResponse: {
      title: 'No response',
      message:
        'The car should have this module, but it did not answer. Check that the ignition is on. If it stays silent, have its fuse and wiring checked.',
    },
    rejected: {
      title: 'Refused to give its codes',
      message:
        'The module answered, but refused every request that Telltale knows. It may hold faults; a workshop tool can read them.',
    },
    malformed: {
      title: 'Unreadable answer',
      message: 'The answer arrived damaged. Push the adapter fully in and try again.',
    },
    adapterUnsupported: {
      title: 'Out of this adapter’s reach',
      message: 'This adapter cannot talk to this module. Use a genuine adapter.',
    },
  },
  fault: {
    title: 'Fault',
    statuses: {
      active: 'Active',
      stored: 'Stored',
      pending: 'Pending',
    },
    returned: 'Returned after clear',
    cleared: 'Cleared, not yet retested',
    permanent: 'Cannot be cleared',
    notes: {
      active: 'The car reported this fault as present.',
      stored: 'The car recorded this fault earlier. It may come and go, or may have been repaired.',
      pending: 'The car has seen this once, and confirms it only if it happens again.',
      unreported: 'The car did not report a status, so this fault may or may not be present now.',
      permanent:
        'This is a permanent code. No tool can clear it: the car removes it once its own tests pass after the repair.',
      cleared:
        'The code has gone, but the car has not tested this part again. Scan after a few drives to be sure.',
    },
    undescribed: '%{systemName}: fault with no description',
    noDescription:
      'Telltale has no description for this code. A web search for it with your make usually finds one.',
    searchWeb: 'Search the web',
    searchQuery: '%{makeName} fault code %{code}',
    searchFailed: 'The browser could not be opened',
    causes: 'Common causes',
    code: 'Code',
    makerNumber: 'Maker’s number',
    statusByte: 'Status byte',
  },
  freezeFrame: {
    title: 'Freeze frame',
    mileage: 'Mileage',
    seen: 'Seen',
    times: {
      one: 'once',
      other: '%{count} times',
    },
    fields: {
      engineSpeed: 'Engine',
      vehicleSpeed: 'Speed',
      coolantTemperature: 'Coolant',
      engineLoad: 'Load',
      throttlePosition: 'Throttle',
      manifoldPressure: 'Manifold',
      intakeTemperature: 'Intake air',
      airFlow: 'Air flow',
      shortTermFuelTrimBank1: 'Short trim',
      longTermFuelTrimBank1: 'Long trim',
      batteryVoltage: 'Voltage',
    },
  },
  lights: {
    title: 'Warning lights',
    lit: 'On',
    banner: 'Engine light is on. See why',
    faults: 'Faults behind it',
    on: {
      title: 'The car says this light is on',
      message: 'That was its state at the time of the scan.',
    },
    related: {
      title: 'These faults can turn it on',
      message: 'The car did not say that this light is on.',
    },
    unrelated: {
      title: 'No related fault was found',
      message:
        'If it is lit on your dashboard, the cause may be in a module that was not read, or one that sets no code, such as a low level or pressure. See your owner’s manual.',
    },
  },
  readiness: {
    title: 'Emissions readiness',
    summary: '%{completeCount} of %{totalCount} self-tests complete',
    ofTotal: 'of %{totalCount} self-tests complete',
    allComplete:
      'The car has run all its emission self-tests since codes were last cleared. Complete does not mean passed: a failed test shows as a fault.',
    incomplete:
      'Clearing codes or disconnecting the battery resets these tests. They complete over a few days of mixed driving, and an inspection may require them.',
    complete: 'Complete',
    notComplete: 'Not yet run',
  },
  monitors: {
    misfire: 'Misfire',
    fuelSystem: 'Fuel system',
    components: 'Sensors and actuators',
    catalyst: 'Catalytic converter',
    heatedCatalyst: 'Heated catalytic converter',
    evaporativeSystem: 'Fuel vapour system',
    secondaryAir: 'Secondary air',
    oxygenSensor: 'Oxygen sensors',
    oxygenSensorHeater: 'Oxygen sensor heaters',
    exhaustGasRecirculation: 'EGR and valve timing',
    noxTreatment: 'NOx treatment',
    boostPressure: 'Boost pressure',
    exhaustGasSensor: 'Exhaust gas sensors',
    particulateFilter: 'Particulate filter',
    maker: 'Maker’s own tests',
  },
  changes: {
    title: 'Since the last scan',
    summary: '%{newCount} new · %{goneCount} gone',
    none: 'No changes',
    new: 'New',
    gone: 'Gone',
    comparedWith:
      'Compared with the scan of %{dateTime}. Only modules that were read both times are compared.',
  },
  clear: {
    confirmTitle: {
      one: 'Clear %{count} code?',
      other: 'Clear %{count} codes?',
    },
    confirmMessage:
      '%{moduleNames}: every code will be erased. Clearing repairs nothing, so a fault that is still there will return.',
    savedFirst: 'Codes and freeze frames are saved to History first',
    readinessResets:
      'Emissions readiness resets, and needs a few days of driving before an inspection',
    conditions: 'Park with the ignition on and the engine off',
    resultTitle: 'Result of clearing',
    refusedTitle: '%{moduleName}: not cleared',
    unconfirmedTitle: '%{moduleName}: clear not confirmed',
    refusals: {
      conditionsNotMet:
        'The car refused for now. Switch the engine off, leave the ignition on and try again.',
      locked: 'The maker has locked this module. Only a dealer’s tool can clear it.',
      busy: 'The module was busy. Wait a moment and try again.',
      unsupported:
        'This module does not accept the standard request. A workshop tool can clear it.',
      unknownAdapter:
        'An unknown adapter can clear engine and emission codes only. Use a genuine adapter.',
      notRead: 'Its codes could not be read and saved, so they were left alone. Try again.',
      unconfirmed:
        'Telltale could not confirm that the codes have gone. Scan again, then clear them if they are still there.',
    },
  },
  ecu: {
    title: 'ECU information',
    subtitle: 'Part numbers and software',
    emptyTitle: 'Find the car’s modules first',
    emptyMessage: 'A scan lists them. You can then open each one for its part number and software.',
    noDataTitle: 'The module gave no details',
    noDataMessage: 'Check that the ignition is on and read it again. Some modules report none.',
    stored: 'Saved from an earlier reading.',
    fields: {
      componentName: 'Name',
      partNumber: 'Part number',
      softwareVersion: 'Software',
      hardwareNumber: 'Hardware number',
      hardwareVersion: 'Hardware version',
      serialNumber: 'Serial number',
      productionDate: 'Date made',
      vin: 'VIN',
      modelCode: 'Model code',
      engineCode: 'Engine code',
      calibrationId: 'Calibration',
      integrationLevel: 'Integration level',
      productionStamp: 'Production stamp',
      wiringDesignator: 'Wiring diagram code',
      dataSet: 'Diagnostic data set',
      dataSetVersion: 'Data set version',
      workshopCode: 'Workshop that last coded it',
      coding: 'Coding',
    },
  },
  advanced: {
    title: 'Advanced diagnostics',
    subtitle: 'Misfires, self-tests and As-Built data',
    lockedTitle: 'Part of Telltale Pro',
    lockedMessage:
      'See misfires per cylinder, self-test results, extended fault records and the factory configuration. Codes and freeze frames stay free.',
    unlock: 'Unlock with Pro',
    unsupportedTitle: 'Not available for this make',
    unsupportedMessage:
      'Advanced diagnostics is for Ford cars. Use Diagnose to read this car’s faults.',
    misfires: 'Misfires in the last drive',
    cylinder: 'Cylinder %{cylinderNumber}',
    average: 'Average of 10 drives: %{value}',
    misfireTotal: 'Engine’s own misfire counter',
    notReported: 'The car gave no data',
    monitors: 'Self-test results',
    testSummary: '%{passedCount} passed · %{failedCount} failed · %{notRunCount} not run',
    testLabel: 'Monitor %{monitorId}, test %{testId}',
    testValue: '%{value} (limits %{minimum} to %{maximum}, unscaled)',
    faultRecords: 'Extended fault records',
    flags: {
      testFailed: 'failing now',
      failedThisCycle: 'failed on this drive',
      pending: 'pending',
      confirmed: 'confirmed',
      notCompletedSinceClear: 'not tested since the last clear',
      failedSinceClear: 'failed since the last clear',
      notCompletedThisCycle: 'not tested on this drive',
      lampRequested: 'warning light requested',
    },
    asBuilt: 'As-Built configuration',
    asBuiltHint:
      'The module’s configuration as it is now, in Ford’s notation. Press and hold to copy it.',
    asBuiltEmpty: 'This module has no As-Built data',
    asBuiltEmptyMessage: 'Try the body or instruments module.',
    scanFirst: 'Scan the car to list its modules',
  },
};
