export const carSettings = {
  needleSweep: {
    title: 'Needle sweep at start',
    description: 'The gauge needles swing to full and back when you switch the ignition on.',
  },
  lapTimer: {
    title: 'Lap timer',
    description: 'Adds a stopwatch with lap times to the display between the gauges.',
  },
  refuelAmount: {
    title: 'Show refuel amount',
    description: 'The range display also shows how much fuel will fit in the tank.',
  },
  twelveHourClock: {
    title: '12-hour clock',
    description: 'The clock between the gauges counts 12 hours instead of 24.',
  },
  seatBeltWarning: {
    title: 'Seat-belt chime',
    description:
      'The chime and light that warn of an unfastened seat belt. Switching it off can remove both.',
  },
  driverBeltChime: {
    title: 'Driver’s seat-belt chime',
    description: 'Sounds when you drive with the driver’s seat belt unfastened.',
  },
  passengerBeltChime: {
    title: 'Passenger’s seat-belt chime',
    description: 'Sounds when the front passenger’s seat is occupied and its belt is unfastened.',
  },
  rearBeltChime: {
    title: 'Rear seat-belt chime',
    description:
      'Sounds when a rear seat belt is unfastened, on cars with sensors in the rear buckles.',
  },
  doorAjarChime: {
    title: 'Open-door chime',
    description: 'Sounds while a door is open and the ignition is on.',
  },
  keyInIgnitionChime: {
    title: 'Key-in-ignition chime',
    description: 'Sounds when you open the driver’s door with the key still in the ignition.',
  },
  reverseBuzzer: {
    title: 'Reverse beep',
    description:
      'The beep inside the car while reverse is selected. Parking sensors are not affected.',
  },
  autoLock: {
    title: 'Auto-lock when driving',
    description:
      'The doors lock by themselves once you drive off. This sets it for every driver profile.',
  },
  autoUnlock: {
    title: 'Auto-unlock after parking',
    description:
      'All doors unlock when you park and open the driver’s door. This sets it for every driver profile.',
  },
  relockTime: {
    title: 'Automatic relock',
    description: 'How long the car waits before it locks again if you unlock it and open no door.',
  },
  singleDoorUnlock: {
    title: 'Unlock driver’s door first',
    description:
      'One press of the key unlocks only the driver’s door. A second press unlocks the rest.',
  },
  mislockHorn: {
    title: 'Horn if a door is open',
    description: 'The horn warns you when you lock the car with a door that is not fully closed.',
  },
  doubleHorn: {
    title: 'Double horn on leaving',
    description:
      'The horn sounds twice when you get out with the key and leave the engine running.',
  },
  remoteHorn: {
    title: 'Horn chirp on locking',
    description: 'The horn chirps when you lock the car with the remote key.',
  },
  remoteFlash: {
    title: 'Flash on remote key',
    description: 'When the indicators flash to confirm a press of the remote key.',
  },
  remoteWindowsClose: {
    title: 'Close windows by remote',
    description:
      'Hold the lock button to close one-touch windows. Some trucks also need changes that Telltale does not make.',
  },
  remoteWindowsOpen: {
    title: 'Open windows by remote',
    description:
      'Hold the unlock button to open one-touch windows. Some trucks also need changes that Telltale does not make.',
  },
  fogWithHighBeam: {
    title: 'Fog lights with main beam',
    description:
      'The front fog lights stay on with the main beam. Check that this is legal where you drive.',
  },
  daytimeLightsMenu: {
    title: 'Daytime lights menu',
    description: 'Adds a switch for the daytime running lights to the menu between the gauges.',
  },
  laneChangeFlashes: {
    title: 'Lane-change flashes',
    description: 'How many times the indicators flash after one tap of the stalk.',
  },
  automaticInteriorLight: {
    title: 'Automatic interior light',
    description: 'The interior light comes on when you unlock the car.',
  },
  headlightSensitivity: {
    title: 'Auto headlight sensitivity',
    description: 'How readily the automatic headlights come on as it gets dark.',
  },
  headlightOffDelay: {
    title: 'Headlight off delay',
    description: 'How long the automatic headlights stay on after you leave the car.',
  },
  foldedMirrorLight: {
    title: 'Mirror light when folded',
    description: 'The light under this door’s mirror also works while the mirror is folded.',
  },
  mirrorHeating: {
    title: 'Mirror heating with rear window',
    description: 'The mirror heating comes on together with the heated rear window.',
  },
  mirrorDip: {
    title: 'Mirror dips in reverse',
    description:
      'The passenger’s mirror tilts towards the kerb in reverse. It works only if the car’s own mirror menu has this option.',
  },
  speedDependentWipers: {
    title: 'Speed-dependent wipers',
    description: 'The intermittent wipers work more often the faster you drive.',
  },
  courtesyWipeMenu: {
    title: 'Extra wipe menu',
    description: 'Adds a switch for one more wipe after washing to the menu between the gauges.',
  },
  easyExitSeat: {
    title: 'Seat slides back on exit',
    description: 'The driver’s seat moves back when you get out, and returns when you get in.',
  },
  fanSpeedInAuto: {
    title: 'Show fan speed in Auto',
    description: 'The climate panel shows the fan speed while it is in automatic mode.',
  },
  automaticWheelHeating: {
    title: 'Automatic wheel heating',
    description: 'A heated steering wheel, if your car has one, switches itself on in the cold.',
  },
  digitalSpeedometer: {
    title: 'Digital speedometer',
    description: 'Adds a page with your speed in large figures to the display between the gauges.',
  },
  engineTemperatureNumber: {
    title: 'Engine temperature in figures',
    description: 'Shows the temperature above the engine gauge, on the 8-inch display.',
  },
  gearboxTemperatureNumber: {
    title: 'Gearbox temperature in figures',
    description: 'Shows the temperature above the gearbox gauge, on the 8-inch display.',
  },
  startScreen: {
    title: 'Start screen',
    description: 'The logo that the infotainment screen shows while it starts.',
  },
  heatedWheelButton: {
    title: 'Heated wheel button',
    description:
      'Shows a button for the heated steering wheel on the SYNC screen. The wheel must have heating.',
  },
  seatClimateButtons: {
    title: 'Seat heating buttons',
    description:
      'Shows seat heating and cooling buttons on the SYNC screen. Choose what your seats have.',
  },
  ambientLightMenu: {
    title: 'Ambient light menu',
    description:
      'Shows the ambient lighting menu on the SYNC screen. The car must have the lights.',
  },
};

export const settingValues = {
  off: 'Off',
  on: 'On',
  mixed: 'Varies by driver',
  standard: 'Standard',
  alwaysShown: 'Always shown',
  byWheelTemperature: 'When the wheel is cold',
  byOutsideTemperature: 'When it is cold outside',
  continuous: 'Continuous',
  singleBeep: 'Single beep',
  onUnlock: 'On unlocking',
  onLock: 'On locking',
  onLockAndUnlock: 'Always',
  heated: 'Heated',
  cooled: 'Cooled',
  heatedAndCooled: 'Heated and cooled',
  flashes2: '2 flashes',
  flashes3: '3 flashes',
  flashes4: '4 flashes',
  level1: 'Level 1',
  level2: 'Level 2',
  level3: 'Level 3',
  level4: 'Level 4',
  seconds30: '30 seconds',
  seconds45: '45 seconds',
  seconds60: '60 seconds',
  seconds90: '90 seconds',
  seconds120: '120 seconds',
  seconds150: '150 seconds',
  seconds180: '180 seconds',
  minutes1: '1 minute',
  minutes5: '5 minutes',
  hybrid: 'Hybrid',
  gtd: 'GTD',
  gti: 'GTI',
  blueMotion: 'BlueMotion',
  eGolf: 'e-Golf',
  rLine: 'R-Line',
  r: 'R',
};
