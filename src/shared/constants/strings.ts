import { accountStrings } from './strings/account';
import { authStrings } from './strings/auth';
import { commonStrings } from './strings/common';
import { editorStrings } from './strings/editor';
import { errorStrings } from './strings/errors';
import { exploreStrings } from './strings/explore';
import { findTripsStrings } from './strings/findTrips';
import { importingStrings } from './strings/importing';
import { journalStrings } from './strings/journal';
import { libraryStrings } from './strings/library';
import { mapStrings } from './strings/map';
import { postcardsStrings } from './strings/postcards';
import { profileStrings } from './strings/profile';
import { settingsStrings } from './strings/settings';
import { sharingStrings } from './strings/sharing';
import { spotsStrings } from './strings/spots';
import { syncStrings } from './strings/sync';
import { tripsStrings } from './strings/trips';

/** Every text that users read, in British English. */
export const strings = {
  account: accountStrings,
  auth: authStrings,
  common: commonStrings,
  editor: editorStrings,
  errors: errorStrings,
  explore: exploreStrings,
  findTrips: findTripsStrings,
  importing: importingStrings,
  journal: journalStrings,
  library: libraryStrings,
  map: mapStrings,
  postcards: postcardsStrings,
  profile: profileStrings,
  settings: settingsStrings,
  sharing: sharingStrings,
  spots: spotsStrings,
  sync: syncStrings,
  trips: tripsStrings,
};
