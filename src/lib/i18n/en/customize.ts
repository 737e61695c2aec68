export const customize = {
  title: 'Customize',
  search: 'Search settings',
  hiddenFeature: 'Hidden factory feature',
  unknownValue: 'Unknown',
  noSettings: {
    title: 'No settings for this car',
    message:
      'Telltale offers only changes that are known to work, and we have none for this model yet. Diagnose and Live data are not affected.',
  },
  noMatches: {
    title: 'No matching settings',
    message: 'Try another word, such as “belt” or “light”.',
  },
  unavailable: {
    title: 'Not available on this car',
    notRead: '%{module}: no response',
    unknownModuleVersion: '%{module}: unknown module version',
    moduleLocked: '%{module}: locked by the maker',
    footnote: 'Telltale changes only modules that it can read and recognise.',
    readAgain: 'Read again',
  },
  sheet: {
    currentValue: 'Current value',
    undoOnly: 'To switch it back on, undo the change in History or restore a backup.',
    mixedValue: 'At the moment this differs between driver profiles.',
    assurance: 'We back up this module first, then read the value back to make sure it took.',
    write: 'Write',
  },
  conditions: {
    checking: 'Checking the car…',
    ignitionOn: 'Ignition on',
    ignitionOff: 'Ignition off',
    battery: 'Battery %{voltage}',
    parked: 'Parked',
    moving: 'Moving',
    engineRunning: 'Engine running',
  },
  confirmations: {
    safetyReminder: {
      title: 'Switch off a safety reminder?',
      message:
        'The car will no longer warn you or anyone else who drives it. Some countries require this reminder to pass an inspection.',
      confirm: 'Switch off',
    },
    notReady: {
      title: 'Is the READY light off?',
      message:
        'A hybrid or electric car in READY can move or start its engine at any time. Switch it on without pressing the brake pedal, so that READY stays off.',
      confirm: 'READY is off',
      unknownFuel:
        'Petrol and diesel cars have no READY light. Choose the fuel in Edit vehicle to skip this question.',
    },
    sameCar: {
      title: 'Is this the right car?',
      message:
        'This car does not report its VIN, so Telltale cannot tell it from a similar one. Check that the adapter is plugged into the vehicle that you selected.',
      confirm: 'It’s this car',
    },
  },
  progress: {
    setting: 'Writing…',
    restore: 'Restoring…',
    undo: 'Undoing…',
    message: 'Keep the ignition on and stay near the car.',
    stages: {
      checking: 'Checking the car',
      backingUp: 'Backing up the module',
      writing: 'Sending the change',
      verifying: 'Reading it back',
    },
  },
  results: {
    verified: {
      title: 'Written and verified',
      message: 'Switch the ignition off and on for the change to take effect.',
    },
    restored: {
      title: 'Restored and verified',
      message:
        'The earlier values are back. Switch the ignition off and on for them to take effect.',
    },
    unchanged: { title: 'Nothing to change', message: 'The car already has these values.' },
    refused: { title: 'Nothing was written', message: 'Your car is exactly as it was.' },
    failed: {
      title: 'The write failed',
      message: 'We checked the module, and it still has its previous values.',
    },
    unfinished: {
      title: 'The write did not finish',
      message:
        'We could not confirm what the module holds now. Its previous values are safe on this phone, and Telltale will offer to restore them when you next connect.',
    },
    interrupted: {
      title: 'Only some values were restored',
      message: 'The others are as they were.',
    },
  },
  unfinished: {
    title: 'A write did not finish',
    message: '%{name}. Check it before you drive.',
    review: 'Check it now',
    advice:
      'We could not confirm what the module holds. Restore its previous values before you drive.',
  },
  prompt: {
    title: 'A write was interrupted',
    verified:
      'The last write to %{vehicle} was cut off, but the car did store it. Keep it, or restore the previous values.',
    failed:
      'The last write to %{vehicle} was cut off. We checked: the car still has its previous values, so there is nothing to restore.',
    unfinished:
      'The last write to %{vehicle} was cut off, and we cannot confirm that the module is in order. Restore its previous values before you drive.',
    interrupted:
      'The last write to %{vehicle} was cut off after some of its values were stored. Keep them, or restore the previous values.',
    restore: 'Restore',
    keep: 'Keep',
    later: 'Not now',
  },
  changes: {
    planned: 'What will change',
    made: 'What changed',
    attempted: 'Intended change',
    change: '%{oldValue} → %{newValue}',
    otherValues: 'Other values in this module',
    otherValuesDetail: 'Telltale has no names for them',
    none: 'The car already has these values.',
  },
  backups: {
    title: 'Backups',
    detailTitle: 'Backup',
    empty: {
      title: 'No backups yet',
      message: 'Telltale backs up a module by itself before it first writes to it.',
    },
    section: 'Module backups',
    footnote: 'Backups are kept only on this phone. Restoring is free and works offline.',
    recentWrites: 'Recent changes',
    reasons: {
      firstWrite: 'Before the first change',
      moduleChanged: 'After the module was replaced or updated',
      valuesChanged: 'With values that were not yet saved',
      unfinishedWrite: 'After an unfinished write',
    },
    doubtful:
      'This backup holds what an interrupted write left behind, so its values may be wrong. An earlier backup is safer.',
    savedValues: 'Saved values',
    notRestorable:
      'Service counters and sensor IDs in this backup are for reference. Restoring leaves them alone.',
    restore: 'Restore backup',
  },
  write: {
    title: 'Change',
    actions: {
      setting: 'Setting changed',
      restore: 'Backup restore',
      undo: 'Undo',
      repair: 'Repair of an unfinished write',
      procedure: 'Service procedure',
    },
    undoOf: 'Undo: %{setting}',
    outcomes: {
      verified: 'Verified',
      failed: 'Failed',
      unfinished: 'Unfinished',
      interrupted: 'Interrupted',
    },
    undo: 'Undo',
    connectToUndo: 'Connect to the car to undo this change.',
    undoTitle: 'Restore the previous values?',
    restorePrevious: 'Restore previous values',
    dismiss: 'Keep as it is',
    dismissTitle: 'Keep the module as it is?',
    dismissMessage:
      'Do this only if the car works properly or a workshop has put it right. Telltale will stop reminding you, and keeps the backup.',
  },
  missing: {
    title: 'This entry has been deleted',
    message: 'It was deleted together with its vehicle.',
  },
  details: {
    address: 'Module address',
    vin: 'VIN',
    partNumber: 'Part number',
    softwareVersion: 'Software version',
    before: 'Before: %{record}',
    after: 'After: %{record}',
  },
  deletion: {
    backups: {
      one: '%{count} backup will be lost: %{modules}. Without it, Telltale cannot restore the original settings.',
      other:
        '%{count} backups will be lost: %{modules}. Without them, Telltale cannot restore the original settings.',
    },
    unfinishedWrites: {
      one: '%{count} write is unfinished: %{modules}. Restore its previous values first, or they are lost for good.',
      other:
        '%{count} writes are unfinished: %{modules}. Restore their previous values first, or they are lost for good.',
    },
  },
};
