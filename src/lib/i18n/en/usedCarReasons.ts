/** `%{detail}` is the finding's key figure. Only a flagged reason has a question of its own. */
export const usedCarReasons = {
  notReported: {
    summary: 'This car did not report it',
    explanation:
      'The car did not give the records that this check needs. That is neither a good nor a bad sign.',
  },
  unfinished: {
    summary: 'The check did not finish',
    explanation: 'The check ended before every record was read. Run it again for a result.',
  },
  mileageHigher: {
    summary: 'A record is %{detail} above the dashboard',
    explanation:
      'The car holds a higher mileage than the dashboard shows. That happens when the dashboard is replaced or adjusted, or a used part is fitted.',
    question:
      'Has the dashboard, engine or gearbox been replaced, and can I see invoices that show the mileage?',
  },
  mileageMatches: {
    summary: 'Matches the mileage in %{detail}',
    explanation:
      'Modules count separately, so a difference of up to %{drift} is allowed. A smaller change, or one made in every module, would not show here.',
  },
  dashboardUnread: {
    summary: 'The dashboard could not be read',
    explanation:
      'This car did not report the dashboard’s mileage, so its other records have not been compared with it.',
  },
  mileageUncertain: {
    summary: 'The records could not be compared',
    explanation:
      'A record can be read in more than one way, such as in miles or kilometres, and the result depends on which is right.',
  },
  mileageUnconfirmed: {
    summary: 'No other module confirms the dashboard',
    explanation:
      'No other module gave a mileage that matches. One that reads lower may just have been replaced.',
  },
  clearedRecently: {
    summary: 'Reset %{detail} ago',
    explanation:
      'The engine’s fault memory was reset recently, as it is after a repair or a battery change. A fault that is still there may not have come back yet.',
    question: 'Were fault codes cleared or the battery disconnected recently, and why?',
  },
  permanentCodes: {
    summary: 'Cleared, but not yet retested: %{detail}',
    explanation:
      'The car keeps a permanent copy of a cleared code until its own test shows that the fault has gone.',
    question: 'What was repaired when the engine light was last on, and is there an invoice?',
  },
  monitorsIncomplete: {
    summary: 'Self-tests not yet run: %{detail}',
    explanation:
      'Clearing codes or disconnecting the battery resets the emission self-tests. Until they have run, a fault can stay hidden.',
    question: 'Were fault codes cleared or the battery disconnected recently?',
  },
  notClearedRecently: {
    summary: 'None in the last %{detail}',
    explanation: 'The engine’s counters show no recent reset. Other modules do not count this.',
  },
  crashRecorded: {
    summary: 'Impacts recorded: %{detail}',
    explanation:
      'The airbag module has recorded an impact. It does not say when, how severe it was, or whether the module was in this car.',
    question: 'Has the car been in an accident, and can I see the repair invoice?',
  },
  airbagFaults: {
    summary: '%{detail} stored',
    explanation:
      'The airbag system has stored a fault. While a fault is present, an airbag or belt tensioner may not work.',
    question: 'Has the airbag light been on, or has any airbag, seat or seat belt been worked on?',
  },
  noCrashes: {
    summary: 'No faults or crashes stored',
    explanation:
      'The airbag module has no faults, and its crash counters are at zero. A replaced module starts from zero too.',
  },
  noAirbagFaults: {
    summary: 'No faults stored; no crash data',
    explanation:
      'The airbag module has no faults. Its crash records could not be read, so this says nothing about past accidents.',
  },
  airbagUnread: {
    summary: 'The module could not be read',
    explanation:
      'Check the airbag light yourself: it should come on with the ignition and go out after a few seconds.',
  },
  vinDiffers: {
    summary: 'Differs in: %{detail}',
    explanation:
      'The modules do not all hold the same VIN. A used part keeps the VIN of the car that it came from.',
    question: 'Which parts have been replaced with used ones, and why?',
  },
  vinMatches: {
    summary: 'Same in %{detail}',
    explanation: 'Every module that gave a complete VIN gave the same one.',
  },
  singleVin: {
    summary: 'Only one module reported it',
    explanation:
      'There is no second VIN to compare it with. Compare it with the one on the body and in the documents.',
  },
  faultsFound: {
    summary: '%{detail} found',
    explanation:
      'An active fault is present now. A stored one happened earlier, and a pending one is not confirmed yet.',
    question: 'Do you know about these faults, and has a workshop looked at them?',
  },
  noFaults: {
    summary: 'No faults in %{detail}',
    explanation: 'Every module that was found has been read, and none holds a fault.',
  },
  minorFaults: {
    summary: 'Only minor past faults',
    explanation: 'These faults are not present now and are not urgent. Most used cars hold a few.',
  },
  modulesUnread: {
    summary: 'Some modules could not be read',
    explanation:
      'Nothing stands out in the modules that were read. The car has others, which may hold faults.',
  },
  serviceOverdue: {
    summary: 'A service is overdue',
    explanation:
      'The car’s reminder is past its interval. Either the service was missed, or the reminder was not reset after it.',
    question: 'When was the car last serviced, and can I see the invoice?',
  },
  serviceNotDue: {
    summary: '%{detail}',
    explanation:
      'The counters show no overdue service. They record when the reminder was reset, not what work was done.',
  },
  batteryLow: {
    summary: '%{detail}',
    explanation:
      'The battery is low. It may be worn, or just run down by standing, short trips or a long time with the ignition on.',
    question: 'How old is the battery, and how long has the car been standing?',
  },
  batteryOvercharged: {
    summary: '%{detail}',
    explanation: 'The voltage is higher than a charging system normally gives.',
    question: 'Is a charger connected, or has the charging system had a problem?',
  },
  batteryNormal: {
    summary: '%{detail}',
    explanation:
      'The readings are normal. Only a load test shows how well the battery starts a cold engine.',
  },
  batteryCharging: {
    summary: 'Cannot be judged while charging',
    explanation:
      'This is the charging voltage. Switch the engine off, leave the ignition on and check again.',
  },
  dpfFull: {
    summary: 'Soot is at the engine’s own limit',
    explanation:
      'The filter holds more soot than the engine can safely burn off while driving. It needs a workshop.',
    question: 'Has the filter light been on, and has a workshop looked at the filter?',
  },
  dpfIrregular: {
    summary: 'Unusual regeneration interval',
    explanation:
      'The filter burns off its soot much more or much less often than is usual. Short trips, a worn filter or a fault can cause that.',
    question: 'Is the car used mostly for short trips, and has the filter had any work?',
  },
  dpfNormal: {
    summary: 'Readings are normal',
    explanation:
      'The filter has regenerated recently, or its soot is below the engine’s limit. This does not show how much ash it holds.',
  },
  dpfLimitUnknown: {
    summary: 'Not enough data to judge it',
    explanation:
      'The car gave some readings, but not the ones that show whether the filter is working.',
  },
};
