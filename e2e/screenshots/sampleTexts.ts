export const LONG_TITLE =
  'Three weeks of trains, ferries and very long walks from Lisbon to the Lofoten';
