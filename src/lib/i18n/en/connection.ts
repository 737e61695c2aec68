export const connection = {
  title: 'Connect',
  status: { connected: 'Connected', disconnected: 'Not connected', lost: 'Connection lost' },
  actions: {
    connect: 'Connect',
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    openSettings: 'Open settings',
    searchAgain: 'Search again',
    chooseAdapter: 'Choose another adapter',
    reviewConnection: 'Check connection',
    changeAdapter: 'Change adapter',
    addVehicle: 'Add vehicle',
  },
  adapterKinds: {
    maker: 'maker’s own',
    thirdParty: 'known third-party',
    unknown: 'unknown',
  },
  unknownAdapter: {
    title: 'Results may be unreliable',
    message:
      'This adapter may be a fake ELM327. It can read your car, but cannot change settings or run service procedures.',
  },
  search: {
    searchingTitle: 'Looking for adapters',
    searchingMessage:
      'Plug the adapter into the socket under the dashboard and switch the ignition on.',
    foundTitle: 'Choose your adapter',
    foundMessage: 'Switch the ignition on, then tap your adapter.',
    emptyTitle: 'No adapter found',
    emptyMessage: 'Check these, then search again.',
    adapters: 'Nearby adapters',
    lastAdapter: 'Your last adapter',
    otherDevices: 'Other devices',
    lastUsed: 'Last used %{date}',
    paired: 'Paired with this phone',
    signalWeak: 'Weak signal',
    signalMedium: 'Fair signal',
    signalStrong: 'Strong signal',
  },
  progress: {
    title: 'Talking to your car',
    message: 'Keep the ignition on. This takes a few seconds.',
    checkingAdapter: 'Checking adapter',
    adapterChecked: 'Adapter checked',
    adapterAnswered: 'Adapter answered',
    checkingIgnition: 'Checking ignition',
    ignitionOn: 'Ignition on',
    battery: 'Battery %{voltage}',
    batteryUnknown: 'Battery voltage not reported',
    readingVin: 'Reading VIN',
    vinRead: 'VIN read',
    noVin: 'No VIN',
    noVinDetail: 'This car does not report one',
  },
  connected: {
    title: 'Connected to %{name}',
    message: 'Keep the ignition on while you use Telltale.',
    busy: 'A job is running. You can disconnect when it ends.',
  },
  details: { firmware: 'Adapter firmware', transport: 'Adapter link', protocol: 'Protocol' },
  match: {
    otherVehicleTitle: 'This is your %{name}',
    otherVehicleMessage: 'The adapter is plugged into another vehicle from your garage.',
    switchVehicle: 'Switch to %{name}',
    adoptTitle: 'Is this your %{name}?',
    adoptMessage: 'Confirm once, and Telltale will know this car by its VIN from now on.',
    adopt: 'Yes, this is the car',
    newVinTitle: 'A new car',
    newVinMessage:
      'This VIN matches no vehicle in your garage. Add the car to keep its results separate.',
    createFromVin: 'Create vehicle from VIN',
    noVinTitle: 'Which vehicle is this?',
    noVinMessage:
      'This car does not report a VIN. Choose or add it, so that its results are saved in the right place.',
    vehicles: 'Your vehicles',
  },
  tips: {
    title: 'What to try',
    plugIn:
      'Push the adapter firmly into the socket under the dashboard. Its light should come on.',
    iosPermission: 'In Telltale’s settings, switch Bluetooth on, then come back here.',
    androidPermission:
      'Under Permissions, allow “Nearby devices” (“Location” on Android 11 or older), then come back here.',
    iosBluetooth:
      'Go to the first page of Settings, tap Bluetooth and switch it on, then come back here.',
    androidBluetooth: 'Switch on “Use Bluetooth” in the settings, then come back here.',
    location: 'Switch on “Use location” in the settings, then come back here.',
    replug: 'Unplug the adapter, wait five seconds and plug it in again.',
    otherApps: 'Close other car apps. An adapter talks to one app at a time.',
    pairFirst:
      'Pair older adapters in your phone’s Bluetooth settings first. The PIN is usually 1234.',
    lowEnergyOnly:
      'An iPhone needs a Bluetooth LE (4.0 or later) adapter. Those sold as “Android only” will not appear.',
    genuineAdapter:
      'Use the Telltale Link or a genuine ELM327, version 1.4 or later. Many cheap “v2.1” adapters are fakes.',
    ignition:
      'Turn the key until the dashboard lights up. With a start button, press it without touching the pedals.',
  },
  gate: {
    noVehicleTitle: 'No vehicle selected',
    noVehicleMessage: 'Connect to a car and Telltale will identify it, or add one yourself.',
    disconnectedTitle: 'Connect to your car',
    disconnectedMessage: 'Plug the adapter into your %{name} and switch the ignition on.',
    otherCarTitle: 'Connected to a different car',
    otherCarMessage:
      'The car that the adapter is plugged into has not been identified as your %{name}.',
    lockedTitle: "Requires the maker's adapter",
    lockedMessage: 'On this car, this tool works only with the Telltale Link adapter.',
  },
};
