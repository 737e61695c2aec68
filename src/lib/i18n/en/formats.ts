export const formats = {
  today: 'today',
  yesterday: 'yesterday',
  justNow: 'just now',
  minutesAgo: '%{minuteCount} min ago',
  hoursAgo: '%{hourCount} h ago',
  daysAgo: '%{dayCount} days ago',
  rpm: 'rpm',
  dayUnit: { one: 'day', other: 'days' },
};
