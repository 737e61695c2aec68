export const paywall = {
  titles: {
    general: 'Do more with Pro',
    clearCodes: 'Clear codes with Pro',
    writeSetting: 'Change settings with Pro',
    runProcedure: 'Service your car with Pro',
    advancedDiagnostics: 'Look deeper with Pro',
  },
  benefits: {
    clearCodes: 'Clear faults in every module',
    clearEngineCodes: 'Clear engine and emission faults',
    anySettings: 'Change hidden settings on supported cars',
    anyProcedures: 'Run service procedures on supported cars',
    settings: {
      one: 'Change %{count} setting on your %{model}',
      other: 'Change up to %{count} settings on your %{model}',
    },
    procedures: {
      one: 'Run %{count} service procedure',
      other: 'Run %{count} service procedures',
    },
    advancedDiagnostics: 'See Ford’s advanced diagnostics',
    makerAdapterRequired: 'On this car, Diagnose needs the maker’s adapter',
  },
  plans: { year: 'Yearly', quarter: '3 months', month: 'Monthly' },
  monthlyPrice: '%{price} a month',
  billedMonthly: 'Billed every month',
  trialBadge: '1 month free',
  terms: {
    trial: 'Free until %{date}, then %{price} a year.',
    year: '%{price} today, then every year.',
    quarter: '%{price} today, then every 3 months.',
    month: '%{price} today, then every month.',
    renewal: 'Renews until you cancel.',
  },
  startTrial: 'Start free month',
  subscribe: 'Subscribe',
  pending: 'Waiting for the store',
  cancelled: 'Purchase cancelled. You have not been charged.',
  refused:
    'The purchase was refused. You have not been charged. Try again later, or contact support in Settings.',
  signInRequired:
    'Sign in to see the plans, or to use Pro you already have. Your garage stays as it is.',
  freeFeatures: 'Reading faults and live data is always free.',
  refreshRequired: {
    title: 'Go online to keep using Pro',
    message: 'Pro works offline for 7 days. Connect to the internet once so we can confirm it.',
  },
  restore: {
    action: 'Restore',
    restored: 'Pro is back on this phone',
    nothingFound: 'This account has no subscription to restore',
  },
  activated: 'Pro is on',
};
