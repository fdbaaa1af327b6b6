/** Messages by error code, for the codes that several features meet. */
export const errorStrings = {
  unexpected: 'Something went wrong. Please try again.',
  network_unavailable: 'We couldn’t reach Waypost. Check your connection and try again.',
  not_found: 'This is no longer available.',
  rate_limited: 'That’s a lot of tries. Please wait a while and try again.',
  disk_full: 'Your phone is out of storage. Free up some space and try again.',
  media_quota_exceeded: 'Your Waypost storage is full. Delete some photos to make room.',
  trip_deleted: 'This trip has been deleted.',
  trip_full: 'This trip is full. Start a new one to add more photos.',
};
