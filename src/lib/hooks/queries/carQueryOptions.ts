/** The car is read once when a screen opens, and again only when the user asks. */
export const CAR_QUERY_OPTIONS = {
  gcTime: 0,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
};
