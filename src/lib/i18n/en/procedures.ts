export const procedures = {
  flows: {
    inspectionReset: {
      name: 'Service reset: inspection',
      description: 'Restarts the countdown to the next inspection.',
      safety: 'Reset it only after the inspection has been done. It cannot be undone.',
      success: 'Both counters read zero. Switch the ignition off and on to update the dashboard.',
      interrupted: 'The counters may be only partly reset. Run the reset again to finish it.',
    },
    oilServiceReset: {
      name: 'Service reset: oil',
      description: 'Restarts the oil change reminder with the car’s own buttons.',
      safety:
        'This replaces a flexible LongLife interval with the shorter, fixed one. Reset it only after an oil change.',
      success:
        'The oil service counter reads zero. The dashboard may show no distance until you have driven for a while.',
      interrupted: 'Open the reset again. Its checklist shows whether the counter is at zero.',
    },
    cbsReset: {
      name: 'Service reset: oil or brake pads',
      description: 'Resets one Condition Based Service item with the car’s own buttons.',
      safety:
        'Reset only what you have renewed. The car’s date must be right, and the item must show less than 80% left.',
      success: 'The item now reads 100%. Check below that it is the one you renewed.',
      interrupted: 'Open the reset again to see how much of each item is left.',
    },
    maintenanceReset: {
      name: 'Maintenance reset',
      description: 'Turns off the maintenance reminder with the trip button.',
      safety: 'Reset it only after an oil change. It cannot be undone.',
      success: 'The distance since the last oil change reads zero.',
      interrupted: 'Open the reset again. Its checklist shows whether the counter is at zero.',
    },
    parkingBrakeOpen: {
      name: 'EPB retraction',
      description: 'Opens the electronic parking brake, so that you can change the rear pads.',
      safety: 'The car can roll while the brake is open. Keep hands away from the rear calipers.',
      success:
        'Wait 30 seconds and switch the ignition off before you start work. Close the brake here once everything is refitted.',
      interrupted:
        'The parking brake may be partly open. Do not drive or force the pistons back. Keep the wheels chocked, then retract it again or close it.',
    },
    parkingBrakeClose: {
      name: 'EPB closing',
      description: 'Closes the electronic parking brake after a pad change.',
      safety: 'The calipers close with great force. Keep hands and tools away from them.',
      success:
        'Press the brake pedal until it is firm. Apply and release the parking brake before you drive.',
      interrupted:
        'The parking brake may not be fully closed. Do not drive. Keep the wheels chocked and close it again.',
    },
    dpfRegeneration: {
      name: 'DPF regeneration: parked',
      description:
        'Burns the soot out of the diesel particulate filter while the car stands still.',
      safety: 'The exhaust gets very hot. Stay outdoors, clear of grass and leaves.',
      success: 'Let the engine idle for a few minutes, so that the exhaust can cool.',
      interrupted:
        'The engine may still be regenerating. Keep clear of the exhaust. If Telltale cannot stop it, switch the engine off.',
    },
    dpfRegenerationDrive: {
      name: 'DPF regeneration: driving',
      description:
        'Guides a drive that cleans the diesel particulate filter, and measures the soot.',
      safety: 'Traffic comes first. The exhaust gets very hot, so never stop over grass or leaves.',
      success: 'The car has finished regenerating. If the DPF light stays on, visit a workshop.',
      interrupted:
        'The filter may not be clean yet. Once you have parked, open the procedure again to see the soot level.',
    },
    batteryRegistration: {
      name: 'Battery registration',
      description: 'Tells the car about a new battery, so that it is charged correctly.',
      safety: 'Copy the details from the label. Wrong ones shorten the battery’s life.',
      success: 'The car has stored the details of the new battery.',
      interrupted: 'The car may not have stored the battery. Register it again.',
    },
    batteryMonitorReset: {
      name: 'Battery monitor reset',
      description: 'Tells the car that its 12 V battery is new.',
      safety: 'Use it only for a new battery, with any charger disconnected.',
      success: 'The battery’s age reads zero days.',
      interrupted: 'Open the reset again. Its checklist shows whether the battery’s age is zero.',
    },
    tireSensorReading: {
      name: 'Tyre sensor read-out',
      description: 'Reads the pressure, temperature and ID of each tyre sensor.',
      safety: 'A parked car reports the last values it received. Check with a gauge too.',
      success: 'Sensors are listed in the order they were registered, not by wheel.',
      interrupted: 'Nothing in the car was changed. Read the sensors again.',
    },
    tireSensorRegistration: {
      name: 'Tyre sensor registration',
      description: 'Stores the IDs of new tyre pressure sensors in the car.',
      safety:
        'This replaces every stored ID. Set the tyres to the pressure on the door label first.',
      success:
        'If the car has a tyre pressure SET button, hold it until the light blinks three times. Then drive for 10 to 20 minutes.',
      interrupted: 'The car may hold only some of the IDs. Check them and register them again.',
    },
    brakeInspection: {
      name: 'ABS/VSC/TRAC inspection',
      description: 'Checks the warning lights, switches and sensors of the brake system.',
      safety: 'The last step is a slow drive. Use a level, open space away from traffic.',
      success: 'Every sensor responded. This does not test the pads, discs or brake fluid.',
      interrupted: 'Nothing in the car was changed. Park and start the inspection again.',
    },
  },
  ecuInformation: {
    name: 'Detailed ECU information',
    description: 'Part numbers and software versions of every module.',
  },
  preconditions: {
    ignitionOn: {
      label: 'Ignition on',
      failure: 'The ignition is off',
      advice: 'Switch the ignition on.',
    },
    engineOff: {
      label: 'Engine off',
      failure: 'The engine is running',
      advice: 'Stop the engine and leave the ignition on.',
    },
    engineRunning: {
      label: 'Engine running',
      failure: 'The engine is not running',
      advice: 'Start the engine and let it idle.',
    },
    parked: {
      label: 'Parked',
      failure: 'The car is moving',
      advice: 'Stop somewhere safe and level.',
    },
    routineVoltage: {
      label: 'Battery over %{limit}',
      failure: 'Battery at %{value}',
      advice: 'Charge the battery or connect a charger.',
    },
    writeVoltage: {
      label: 'Battery over %{limit}',
      failure: 'Battery at %{value}',
      advice: 'Charge the battery or connect a charger.',
    },
    diesel: {
      label: 'Diesel engine',
      failure: 'This is not a diesel engine',
      advice: 'Only diesels regenerate this way. Check the vehicle’s fuel in Garage.',
    },
    engineWarm: {
      label: 'Coolant over %{limit}',
      failure: 'Coolant at %{value}',
      advice: 'Drive until the engine is warm.',
    },
    fuelLevel: {
      label: 'At least a quarter of a tank',
      failure: 'Fuel at %{value}',
      advice: 'Fill up first.',
    },
    noBlockingFault: {
      label: 'No engine light or filter fault',
      failure: 'An engine fault blocks regeneration',
      advice: 'Find the fault in Diagnose and have it repaired first.',
    },
    sootReadable: {
      label: 'Filter reports its state',
      failure: 'The filter’s state is unreadable',
      advice: 'Follow the advice for the DPF light in your owner’s manual.',
    },
    sootBelowLimit: {
      label: 'Soot below the car’s limit',
      failure: 'Too much soot: %{value}',
      advice: 'An overloaded filter can catch fire. Take the car to a workshop.',
    },
    counterNotReset: {
      label: 'Counter not yet reset',
      failure: 'There is nothing to reset',
      advice: 'The counter is already at its starting value.',
    },
    sensorsReadable: {
      label: 'Tyre pressure system answers',
      failure: 'The tyre pressure system did not answer',
      advice: 'Check that the car has tyre pressure sensors.',
    },
    brakeModuleReadable: {
      label: 'Brake system answers',
      failure: 'The brake system did not answer',
      advice: 'Read its faults in Diagnose instead.',
    },
    genuineAdapter: {
      label: 'Genuine adapter',
      failure: 'This adapter may be a fake',
      advice: 'Use the Telltale Link or a genuine ELM327.',
    },
    brakeClosed: {
      label: 'Parking brake closed',
      failure: 'The parking brake is open',
      advice: 'Refit the brakes and close the parking brake first.',
    },
  },
  unreadable: {
    title: 'Could not check: %{condition}',
    nextStep:
      'The car did not report this. Check that the ignition is on; some cars never report it.',
  },
  confirmations: {
    wheelsChocked:
      'The car is on level ground, the wheels are chocked and the brakes are assembled.',
    brakesReassembled: 'Both rear brakes are fully reassembled, and nobody is working on them.',
    outdoors: 'The car is outdoors, with nothing flammable under it or behind it.',
    dashboardChecked:
      'The tank is at least a quarter full, and no warning light is red or flashing.',
    newBattery: 'A new, charged battery is fitted.',
    notReady: 'If this is a hybrid or electric car, it is not in READY.',
    sameCar: 'The adapter is plugged into %{name}.',
  },
  steps: {
    checks: { title: 'Checking the car', message: 'Nothing is changed until every check passes.' },
    releaseBrake: {
      title: 'Release the parking brake',
      message:
        'Connect a battery charger. With your foot on the brake, apply the parking brake once and release it.',
    },
    retractMotors: {
      title: 'Opening the brake',
      message: 'You will hear the motors. Do not touch the pedal or the switch.',
    },
    closeMotors: {
      title: 'Closing the brake',
      message: 'You will hear the motors. Do not touch the pedal or the switch.',
    },
    prepareRegeneration: {
      title: 'Prepare the car',
      message:
        'Close the bonnet, select P or neutral and apply the parking brake. Switch on the lights and the rear window heater.',
    },
    regenerate: {
      title: 'Burning off soot',
      message: 'Leave the engine running. Do not touch the pedals.',
    },
    planDrive: {
      title: 'Plan your drive',
      message:
        'Choose a road where you can hold %{speed} for 15 minutes. Put the phone in a holder with Telltale open. You will not need to touch it again.',
    },
    drive: {
      title: 'Drive at %{speed} or more',
      message: 'Hold about 2,000 rpm in 4th or 5th gear, or in S.',
    },
    manualReset: { title: 'Do this in the car', message: 'Leave the adapter plugged in.' },
    write: {
      title: 'Writing to the car',
      message: 'Leave the ignition on and the adapter plugged in.',
    },
    verify: { title: 'Checking the result', message: 'Leave the ignition on.' },
    readSensors: { title: 'Reading the sensors', message: 'Leave the ignition on.' },
    startCar: {
      title: 'Start the car',
      message:
        'Start the engine, or select READY on a hybrid. Stay in P or neutral, and wait for the warning lights to go out.',
    },
    readBrakeStatus: {
      title: 'Reading the brake system',
      message: 'Keep the car still, with the wheels straight.',
    },
    brakePedal: { title: 'Press the brake pedal', message: 'Hold it for a second, then let go.' },
    parkingBrakeSwitch: {
      title: 'Use the parking brake',
      message: 'With your foot on the brake, release the parking brake and apply it again.',
    },
    steeringAngle: {
      title: 'Turn the steering wheel',
      message: 'A quarter turn to the left of centre, then a quarter turn to the right of centre.',
    },
    wheelSpeeds: {
      title: 'Drive slowly ahead',
      message: 'Go straight at cycling speed for a few seconds, then stop. Watch the road.',
    },
  },
  methods: {
    handbook: {
      step1: 'Find “service interval” in your owner’s manual.',
      step2: 'Follow its steps to reset the oil service.',
      step3: 'Confirm the reset on the car’s display.',
      step4: 'Leave the ignition on.',
    },
    vagTripButton: {
      step1: 'Switch the ignition off.',
      step2: 'Hold the 0.0 button below the gauges and switch the ignition on.',
      step3: 'Let go when the display asks about resetting the oil service.',
      step4: 'Press the button once to confirm. Leave the ignition on.',
    },
    vagClusterMenu: {
      step1: 'Open Settings on the display between the gauges.',
      step2: 'Choose Service, then Reset, and confirm.',
      step3: 'No such menu? Switch off, hold 0.0/SET and switch the ignition on.',
      step4: 'Let go, and press the clock’s minute button within 20 seconds.',
    },
    audiMmi: {
      step1: 'Open Car in the MMI.',
      step2: 'Choose Service and checks, then Service intervals.',
      step3: 'Reset the oil change interval.',
      step4: 'Leave the ignition on.',
    },
    bmwStalk: {
      step1: 'Hold the trip button for about 10 seconds, until a service item appears.',
      step2: 'Select the oil or the brake pads with the rocker on the indicator stalk.',
      step3: 'Hold the stalk’s BC button until RESET appears.',
      step4: 'Hold it again until a tick confirms the reset.',
    },
    bmwTripButton: {
      step1: 'Hold the trip button until a service item appears.',
      step2: 'Check that it shows the item you have renewed.',
      step3: 'When it offers a reset, hold the button again.',
      step4: 'Let go when the progress bar is full.',
    },
    toyotaTripButton: {
      step1: 'Show Trip A on the display.',
      step2: 'Switch the ignition off.',
      step3: 'Hold the trip button and switch the ignition on, without starting the engine.',
      step4: 'Keep holding until the display shows that the reset is complete.',
    },
    fordHighBeam: {
      step1: 'Leave the ignition on. You have 10 seconds for the next two steps.',
      step2: 'Flash the main beam five times.',
      step3: 'Press the brake pedal three times.',
      step4: 'Wait for the battery light to flash three times. Not every model supports this.',
    },
  },
  outcomes: {
    cancelled: {
      title: 'You cancelled the procedure',
      nextStep: 'You can run it again at any time.',
    },
    timeout: {
      title: 'The car did not finish in 10 minutes',
      nextStep: 'Scan for faults in Diagnose before you try again.',
    },
    noProgress: {
      title: 'The soot did not fall for 10 minutes',
      nextStep: 'Try again on a faster road. If the DPF light stays on, visit a workshop.',
    },
    appClosed: {
      title: 'Telltale was closed during the procedure',
      nextStep: 'Keep Telltale open until a procedure has finished.',
    },
    leftBeforeStart: {
      title: 'You left Telltale before the start',
      nextStep: 'Nothing was started. Try again and keep Telltale open.',
    },
    negativeResult: {
      title: 'The car could not finish',
      nextStep: 'Scan for faults in Diagnose before you try again.',
    },
    notReset: {
      title: 'The counter was not reset',
      nextStep: 'Try the steps again. If your owner’s manual differs, follow the manual.',
    },
    unverified: {
      title: 'The result could not be read',
      nextStep: 'Switch the ignition on and open the procedure again to see the current values.',
    },
    inspectionFault: {
      title: 'The inspection found a problem',
      nextStep: 'Read the brake faults in Diagnose and have them checked before you drive on.',
    },
    inspectionIncomplete: {
      title: 'Not everything could be checked',
      nextStep: 'If a step did not react to you, have that switch or sensor checked at a workshop.',
    },
  },
  findings: {
    lamps: 'Warning lights',
    openCircuits: 'Sensor wiring',
    brakePedal: 'Brake pedal switch',
    parkingBrakeSwitch: 'Parking brake switch',
    steeringAngle: 'Steering angle sensor',
    wheelSpeeds: 'Wheel speed sensors',
  },
  findingResults: {
    passed: 'Passed',
    failed: 'Problem found',
    skipped: 'Skipped',
    notReported: 'Not reported',
  },
};
