const TRIP_LINK_PATTERN = /\/t\/([\w-]+)/;

// The router reports links outside React, and the first one before the session is restored.
let pendingShareSlug: string | undefined;

export function recordIncomingLink(url: string): void {
  pendingShareSlug = TRIP_LINK_PATTERN.exec(url)?.[1] ?? pendingShareSlug;
}

/** Returns the share slug of the latest trip link, and clears it. */
export function takePendingShareSlug(): string | undefined {
  const shareSlug = pendingShareSlug;
  pendingShareSlug = undefined;
  return shareSlug;
}
