type Details = Record<string, unknown>;

/** What version 2 of storage and of the backup file added to the user's data. */
export const addVersion2Fields = (details: Details): Details => ({
  ...details,
  favorites: [],
  dismissedHabits: [],
  heldItems: [],
  settings: details.settings && { ...details.settings, openOnPad: false },
});
