/** The part of the `errors` namespace for refused and failed writes. */
export const writeErrors = {
  adapterNotGenuine: {
    title: 'This adapter is not safe for writing',
    nextStep:
      'It did not pass our test. Use the Telltale Link or a genuine ELM327, version 1.4 or later.',
  },
  otherCar: {
    title: 'This looks like another car',
    nextStep: 'Connect to the car that this belongs to, or choose the right vehicle in Garage.',
  },
  carUnconfirmed: {
    title: 'Confirm which car this is',
    nextStep:
      'The car does not report its VIN, so Telltale needs your confirmation before it writes.',
  },
  readyUnconfirmed: {
    title: 'Confirm that READY is off',
    nextStep: 'Switch the car off, then on again without pressing the brake pedal.',
  },
  engineRunning: {
    title: 'The engine is running',
    nextStep: 'Stop the engine, then switch only the ignition back on.',
  },
  vehicleMoving: {
    title: 'The car is moving',
    nextStep: 'Park safely and stop the engine, then try again.',
  },
  vehicleStateUnreadable: {
    title: 'Could not check that the car is parked',
    nextStep: 'Switch the ignition off and on, leave the engine off and try again.',
  },
  lowBattery: {
    title: 'The car’s battery is too low',
    nextStep:
      'Writing needs at least 12.0 V. Switch off the lights and fan or connect a charger, then try again.',
  },
  voltageUnreadable: {
    title: 'Could not measure the battery',
    nextStep:
      'Telltale writes only when it knows that the battery is charged. Reconnect and try again.',
  },
  unknownModuleVersion: {
    title: 'Telltale does not know this module version',
    nextStep:
      'It may store things differently, so we leave it alone. Tell us about your car from Settings.',
  },
  moduleChanged: {
    title: 'This module was replaced or updated',
    nextStep:
      'Saved values only fit the module and software that they came from. Choose a newer backup.',
  },
  unstableRecord: {
    title: 'The car gave two different answers',
    nextStep: 'Push the adapter in firmly, keep your phone close to it and try again.',
  },
  unknownCurrentValue: {
    title: 'Telltale does not recognise the current value',
    nextStep:
      'We only change values that we understand. If an earlier write caused this, restore a backup.',
  },
  unfinishedWrite: {
    title: 'An earlier write did not finish',
    nextStep: 'Open it at the top of Customize and restore the previous values first.',
  },
  bonnetClosed: {
    title: 'Open the bonnet',
    nextStep:
      'This car accepts changes only with the bonnet open and the parking brake on. Then try again.',
  },
  loginRejected: {
    title: 'The module refused the access code',
    nextStep:
      'Telltale will not send it again, because that could lock the module. A workshop can make this change.',
  },
  noWorkshopCode: {
    title: 'This module has no workshop code',
    nextStep:
      'It needs one to accept a change, and Telltale never makes one up. A workshop can make this change.',
  },
  unrepairableRecord: {
    title: 'The module holds other changes',
    nextStep: 'Telltale cannot write those values. Have a workshop check the module.',
  },
  readBackMismatch: {
    title: 'The car did not keep the new value',
    nextStep: 'Switch the ignition off and on, then check the value again.',
  },
};
