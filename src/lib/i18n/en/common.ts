export const common = {
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  retry: 'Try again',
  save: 'Save',
  delete: 'Delete',
  continue: 'Continue',
  offline: "You're offline",
};
