import { preferencesOf, withChanges } from '#models/accounts/preferences';
import type { preferencesApi } from '#models/accounts/preferences.api';
import { lockRow } from '../../data/query/locks';
import { findChosenPreferences, saveChosenPreferences } from '../../data/accounts/preferences';
import type { Handlers } from '../engine/handlers';

export const preferencesHandlers: Handlers<typeof preferencesApi> = {
  async read({ db, user }) {
    return preferencesOf(user, await findChosenPreferences(db, user.id));
  },

  async save({ db, user }, changes) {
    await lockRow(db, 'users', user.id);
    const chosen = withChanges(user, await findChosenPreferences(db, user.id), changes);
    await saveChosenPreferences(db, user.id, chosen);
    return preferencesOf(user, chosen);
  },
};
