export const faultGuidance = {
  urgencies: {
    stop: 'Stop as soon as it is safe',
    urgent: 'Have it checked today',
    soon: 'Have it checked soon',
    routine: 'Mention it at the next service',
  },
  systems: {
    engine: 'Engine',
    fuelAndAir: 'Fuel and air supply',
    ignition: 'Ignition',
    turbo: 'Turbocharger',
    emissions: 'Emission control',
    lubrication: 'Engine oil',
    cooling: 'Cooling system',
    electrical: 'Battery and electrics',
    transmission: 'Gearbox',
    fourWheelDrive: 'Four-wheel drive',
    hybrid: 'Hybrid or electric drive',
    brakes: 'Brakes',
    stability: 'Stability control',
    steering: 'Steering',
    restraints: 'Airbags and seat belts',
    tires: 'Tyres',
    suspension: 'Suspension',
    chassis: 'Brakes, steering or suspension',
    climate: 'Heating and air conditioning',
    driverAssistance: 'Driver assistance',
    lighting: 'Lights',
    body: 'Body electronics',
    infotainment: 'Radio and navigation',
    network: 'Communication between modules',
    other: 'Car electronics',
  },
  nextSteps: {
    watchEngineLight:
      'You can usually keep driving. Stop if the light flashes or the car loses power.',
    unknownEngineFault:
      'Check the oil and coolant levels, and give this code to a workshop. Stop if a red light comes on, the engine light flashes or the engine runs roughly.',
    engineTiming:
      'A worn timing chain or belt can wreck the engine. If the engine rattles or runs roughly, switch it off and have the car towed.',
    powerLoss:
      'The engine may lose power or cut out without warning. Avoid motorways and overtaking, and go straight to a workshop.',
    misfire:
      'Misfiring can overheat and destroy the catalytic converter. If the light flashes or the engine shakes, stop and switch off. Otherwise drive gently to a workshop.',
    engineStrain:
      'This can damage the engine. Drive gently to a workshop, and stop if you hear knocking or see smoke.',
    fuelLeak:
      'Leaking fuel can catch fire. Switch the engine off, keep flames away and call for roadside help. Do not touch the fuel pipes.',
    fuelVapor:
      'Check that the fuel cap is closed tightly. You can usually keep driving, but stop and call for help if you smell fuel or see a leak.',
    waterInFuel:
      'Water quickly ruins the injection system. Have the fuel filter drained before you drive any further than you must.',
    particulateFilter:
      'Avoid short trips until it has been checked. Go to a workshop at once if the car loses power or the oil level rises.',
    particulateFilterBlocked:
      'A blocked filter can damage the turbo and the engine. Drive gently to a workshop, and do not park on dry grass.',
    exhaustOverheating:
      'An overheated exhaust can start a fire. Stop away from dry grass, switch the engine off and call for roadside help.',
    adBlue:
      'Check the AdBlue level. If the dashboard counts down a distance, get it repaired before that runs out, or the engine will not restart.',
    oilPressure:
      'Without proper lubrication an engine is ruined in minutes. Switch it off and check the oil level. If the level is right or the oil light stays on, have the car towed.',
    oilSupply:
      'Check the oil level before you drive, and have the oil pressure measured. If the red oil light comes on or the engine rattles, switch it off at once.',
    oilMonitoring:
      'Check the level and condition of the oil. You can usually keep driving, but switch the engine off at once if the red oil light comes on.',
    overheating:
      'Switch the engine off and let it cool. Never open the coolant cap while it is hot. Then check the coolant and oil levels, and call for help if the warning returns.',
    cooling:
      'The engine could overheat. Check the coolant level when it is cold, avoid traffic jams, and stop at once if the temperature climbs.',
    engineTemperature:
      'Check the coolant level when the engine is cold. You can usually keep driving, but stop at once if the temperature climbs or you see steam.',
    charging:
      'The car may cut out or fail to start. Have the battery and charging tested. Stop if the battery light stays on or the steering turns heavy.',
    supplyVoltage:
      'Have the 12 V battery and its terminals tested first. A weak battery often causes faults in other modules too.',
    starting: 'The engine may not start next time. Keep the spare key with you and book a repair.',
    transmission:
      'Drive gently and do not tow. Stop if the gearbox slips, bangs or stays in one gear.',
    transmissionDamage:
      'Driving on can damage the gearbox, and the car may lose drive. Go straight to a workshop, and use the parking brake whenever you park.',
    transmissionOverheating:
      'Park and let the gearbox cool for at least 20 minutes. If the warning returns or you smell burning, have the car towed.',
    fourWheelDrive:
      'The car may be driving only two wheels. Take care on slippery roads, and stop if you hear grinding.',
    hybrid:
      'The car may lose power or fail to start. Go to a workshop trained for high voltage, and stop if the dashboard tells you to. Never touch the orange cables.',
    highVoltage:
      'There is a risk of electric shock or fire. Switch the car off, do not charge it and call for roadside help. Never touch the orange cables.',
    abs: 'ABS and stability control may be off, so the wheels can lock. Leave extra distance. Stop if the red brake light is on or the pedal feels different.',
    stability:
      'The car may not correct a skid. Slow down, above all on wet roads. Stop if the brakes or the steering feel different.',
    brakeFailure: 'The car may take much longer to stop. Do not drive on: call for roadside help.',
    brakes:
      'Try the brakes at walking pace first. Do not drive if the pedal is hard or soft, or if the red brake light stays on.',
    brakeLights:
      'Check that the brake lights come on and go off with the pedal. Do not drive without them.',
    parkingBrake:
      'The parking brake may not hold or release. Park on level ground, in gear or in P. Do not drive if a wheel drags.',
    steering:
      'The steering may turn heavy without warning. Do not drive if it is stiff or loose, or if the steering light is red.',
    airbag:
      'The airbags or belt tensioners may not protect you in a crash, or may go off unexpectedly. Leave the repair to a workshop, and do not touch their wiring.',
    tyrePressure:
      'Check the pressure of all four tyres with a gauge before you drive. The car may not warn you of a puncture.',
    suspension:
      'Drive slowly over bumps and avoid heavy loads. Stop if the car sits low or leans to one side.',
    chassis:
      'Try the brakes and the steering at walking pace first. Do not drive if either feels different or a red light is on.',
    climate:
      'You can keep driving as long as the windows stay clear. Heating or cooling may be weak.',
    cruiseControl:
      'Do not use the cruise control until it has been repaired. You can otherwise keep driving.',
    driverAssistance:
      'Do not rely on the assistance systems for now. Clean the sensors and cameras, then scan again.',
    lighting: 'Check all the outside lights, and do not drive after dark if one is out.',
    body: 'You can keep driving if the lights, wipers, locks and instruments all work.',
    infotainment:
      'This does not affect how the car drives. The radio, navigation, phone or emergency call may not work.',
    network:
      'A weak battery or a loose plug is the usual cause. Have those checked first, and stop if a red warning light comes on.',
    informational:
      'This records an event or an unfinished self-test, not a broken part. You can keep driving.',
    other:
      'Give this code to a workshop. Stop if a red warning light comes on or the car drives differently.',
  },
  lights: {
    engine: 'Engine',
    abs: 'ABS',
    brake: 'Brakes',
    stability: 'Stability',
    airbag: 'Airbag',
    battery: 'Battery',
    hybrid: 'Electric drive',
    tyrePressure: 'Tyres',
    steering: 'Steering',
    coolant: 'Coolant',
    oil: 'Oil',
    dpf: 'DPF',
    adBlue: 'AdBlue',
    gearbox: 'Gearbox',
    glowPlug: 'Glow plugs',
  },
  lightBadges: {
    engine: 'Engine light',
    abs: 'ABS light',
    brake: 'Brake warning light',
    stability: 'Stability control light',
    airbag: 'Airbag light',
    battery: 'Battery light',
    hybrid: 'Electric drive light',
    tyrePressure: 'Tyre pressure light',
    steering: 'Steering light',
    coolant: 'Coolant light',
    oil: 'Oil light',
    dpf: 'DPF light',
    adBlue: 'AdBlue light',
    gearbox: 'Gearbox light',
    glowPlug: 'Glow plug light',
  },
  causes: {
    wiring: 'A damaged wire or a corroded plug',
    fuse: 'A blown fuse or a faulty relay',
    groundConnection: 'A loose battery terminal or earth strap',
    weakBattery: 'A weak 12 V battery',
    alternator: 'A faulty alternator or voltage regulator',
    driveBelt: 'A loose or worn drive belt',
    controlModule: 'A faulty or water-damaged module',
    software: 'Outdated or altered module software',
    networkWiring: 'A break or short in the wiring between modules',
    oilCondition: 'Too little oil, or old oil',
    oilPump: 'A worn oil pump or a blocked oil strainer',
    oilPressureSensor: 'A faulty oil pressure sensor',
    engineBearings: 'Worn engine bearings',
    camshaftSolenoid: 'A sticking valve timing solenoid',
    camshaftAdjuster: 'A worn camshaft adjuster',
    timingChain: 'A stretched timing chain or a slipped belt',
    camshaftSensor: 'A faulty camshaft sensor',
    crankshaftSensor: 'A faulty crankshaft sensor',
    sensorRing: 'A dirty or damaged sensor ring',
    knockSensor: 'A loose or faulty knock sensor',
    sparkPlugs: 'Worn spark plugs (petrol engines)',
    ignitionCoil: 'A faulty ignition coil (petrol engines)',
    injector: 'A blocked or faulty injector',
    leakingInjector: 'A leaking injector',
    compression: 'Low compression in a cylinder',
    glowPlug: 'A burnt-out glow plug',
    glowPlugModule: 'A faulty glow plug module',
    intakeLeak: 'Air leaking into the intake',
    vacuumHose: 'A split vacuum hose',
    crankcaseVentilation: 'A faulty crankcase breather valve',
    airFlowSensor: 'A faulty air flow sensor',
    airFilter: 'A blocked air filter',
    intakePressureSensor: 'A dirty or faulty intake pressure sensor',
    temperatureSensor: 'A faulty temperature sensor',
    pressureSensor: 'A faulty pressure sensor',
    speedSensor: 'A faulty speed sensor',
    shortedSensor: 'A sensor shorting the shared supply',
    throttleDeposits: 'Dirt in the throttle body',
    throttleBody: 'A worn throttle body',
    pedalSensor: 'A worn accelerator pedal sensor',
    intakeFlaps: 'Sooted intake flaps or a broken linkage',
    flapActuator: 'A faulty flap motor',
    fuelFilter: 'A blocked fuel filter',
    fuelPump: 'A weak fuel pump',
    fuelPressureRegulator: 'A faulty fuel pressure regulator',
    fuelPipe: 'A cracked or loose fuel pipe',
    fuelLevelSensor: 'A worn level sensor in the tank',
    thermostat: 'A sticking thermostat',
    coolantLeak: 'Too little coolant, or a leak',
    coolantPump: 'A faulty coolant pump',
    radiatorFan: 'A faulty radiator fan',
    oxygenSensor: 'A worn oxygen sensor',
    oxygenSensorHeater: 'A burnt-out heater in the oxygen sensor',
    exhaustLeak: 'A leak in the exhaust',
    catalyst: 'A worn catalytic converter',
    unburntFuel: 'Misfiring, or an engine that burns oil',
    egrSoot: 'Soot blocking the EGR valve or cooler',
    egrValve: 'A sticking or faulty EGR valve',
    secondaryAirPump: 'A faulty secondary air pump',
    secondaryAirValve: 'A sticking secondary air valve',
    fuelCap: 'A loose fuel cap or a worn cap seal',
    vaporHose: 'A cracked fuel vapour hose',
    purgeValve: 'A sticking purge valve',
    ventValve: 'A blocked vent valve or charcoal canister',
    boostLeak: 'A split boost hose or intercooler',
    turboActuator: 'Sticking turbo vanes or wastegate',
    boostSolenoid: 'A faulty boost control valve',
    turbo: 'A worn turbocharger',
    shortTrips: 'Many short trips, so the filter cannot clean itself',
    particulateFilter: 'A cracked or ash-filled particulate filter',
    pressureHose: 'A blocked or split sensor hose',
    noxSensor: 'A faulty NOx sensor',
    adBlueQuality: 'Old or contaminated AdBlue',
    adBlueInjector: 'Crystals blocking the AdBlue injector',
    adBluePump: 'A faulty AdBlue pump',
    transmissionFluid: 'Too little gearbox oil, or old oil',
    transmissionSolenoid: 'A sticking valve in the gearbox',
    transmissionClutches: 'Worn clutches in the gearbox',
    transmissionFault: 'Another fault, stored in the gearbox module',
    torqueConverter: 'A worn torque converter',
    selectorSensor: 'A misadjusted or faulty selector sensor',
    brakeSwitch: 'A misadjusted or faulty brake pedal switch',
    brakeFluidLeak: 'A brake fluid leak',
    brakePads: 'Worn brake pads',
    wheelSpeedSensor: 'A dirty or faulty wheel speed sensor',
    wheelBearing: 'A worn wheel bearing',
    clockSpring: 'A broken ribbon cable behind the steering wheel',
    seatConnector: 'A loose plug under the seat',
    refrigerant: 'Too little refrigerant',
    hybridBatteryCells: 'Worn cells in the drive battery',
    hybridBatteryTerminals: 'Corroded links between the battery cells',
    hybridBatteryCooling: 'A blocked battery cooling fan or filter',
    highVoltageMoisture: 'Moisture in a high-voltage part',
    highVoltageInsulation: 'Damaged insulation in a cable, motor or air conditioning compressor',
  },
};
