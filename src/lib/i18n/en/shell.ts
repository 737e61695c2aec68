export const shell = {
  tabs: { garage: 'Garage', vehicle: 'Vehicle', history: 'History', settings: 'Settings' },
  back: 'Back',
  loading: 'Loading',
  clearSearch: 'Clear search',
  dismissSheet: 'Dismiss',
  dismissSheetHint: 'Returns to the screen underneath',
  technicalDetails: 'Technical details',
  checkStatus: {
    pending: 'Waiting',
    running: 'In progress',
    passed: 'Passed',
    failed: 'Failed',
    warning: 'Needs attention',
    unknown: 'Not known',
  },
  storageError: {
    title: 'Could not open your garage',
    message: 'Nothing has been deleted. Check that your phone has some free space, then try again.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Your saved vehicles and history are safe. Try again, or close and reopen Telltale.',
  },
  notFound: {
    title: 'This screen does not exist',
    message: 'The link may be out of date.',
    action: 'Go to Garage',
  },
};
