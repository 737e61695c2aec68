import { writeErrors } from './writeErrors';

export const errors = {
  ...writeErrors,
  permissionDenied: {
    title: 'Bluetooth permission needed',
    nextStep:
      'Telltale uses Bluetooth only to talk to your adapter. Allow it in your phone’s settings.',
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    nextStep: 'Switch Bluetooth on so that Telltale can find your adapter.',
  },
  bluetoothUnsupported: {
    title: 'Bluetooth is not available',
    nextStep: 'This phone cannot talk to an adapter. Use a phone with Bluetooth 4.0 or later.',
  },
  locationOff: {
    title: 'Location is off',
    nextStep:
      'This phone finds Bluetooth devices only while location is on. Telltale never reads your position.',
  },
  connectionFailed: {
    title: 'Could not reach the adapter',
    nextStep: 'Check that it is plugged in and close to your phone, then try again.',
  },
  connectionLost: {
    title: 'Connection lost',
    nextStep: 'Check that the adapter is still plugged in and close to your phone, then reconnect.',
  },
  handshakeFailed: {
    title: 'This adapter did not answer properly',
    nextStep: 'It may be a fake or defective ELM327, or not an OBD2 adapter at all.',
  },
  ignitionOff: {
    title: 'Switch the ignition on',
    nextStep: 'The adapter works, but the car is not answering. The engine can stay off.',
  },
  adapterTimeout: {
    title: 'The adapter stopped answering',
    nextStep: 'Unplug it, plug it in again and reconnect.',
  },
  adapterReset: {
    title: 'The adapter restarted',
    nextStep:
      'Push it firmly into the socket and try again. A weak car battery can also cause this.',
  },
  adapterUnsupported: {
    title: 'This adapter cannot do that',
    nextStep: 'Use the Telltale Link or a genuine ELM327, version 1.4 or later.',
  },
  busError: {
    title: 'The adapter cannot reach the car',
    nextStep: 'Check that the ignition is on and the adapter is pushed in firmly, then try again.',
  },
  noResponse: {
    title: 'The car did not answer',
    nextStep: 'Check that the ignition is on, then try again.',
  },
  negativeResponse: {
    title: 'The car refused the request',
    nextStep: 'Switch the ignition off and on, then try again.',
  },
  malformedResponse: {
    title: 'The car’s answer was unreadable',
    nextStep: 'Close other apps that use the adapter and try again.',
  },
  requestUnsupported: {
    title: 'Your car does not support this',
    nextStep:
      'This module does not have the function. Check the vehicle’s model and year in Garage.',
  },
  moduleBusy: {
    title: 'The car is busy',
    nextStep: 'Wait a few seconds, then try again.',
  },
  conditionsNotMet: {
    title: 'The car is not ready for this',
    nextStep: 'Park, stop the engine and leave the ignition on, then try again.',
  },
  moduleLocked: {
    title: 'The car’s maker has locked this',
    nextStep: 'Telltale cannot unlock this module. A dealer or an authorised workshop can.',
  },
  moduleLockedOut: {
    title: 'The module is locked for now',
    nextStep: 'Leave the ignition on for ten minutes, then try again.',
  },
  moduleWriteFailed: {
    title: 'The module could not store the change',
    nextStep: 'Check that the car’s battery is charged, then try again.',
  },
  connectionBusy: {
    title: 'Another job is running',
    nextStep: 'Let it finish or cancel it, then try again.',
  },
  proRequired: {
    title: 'This needs Telltale Pro',
    nextStep: 'Choose a plan or restore your purchase in Settings.',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    nextStep: 'Free up some space, then try again.',
  },
  unexpected: {
    title: 'Something went wrong',
    nextStep: 'Try again. If it keeps happening, contact support from Settings.',
  },
};
