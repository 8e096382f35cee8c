import { openDatabase } from './database/openDatabase.js';
import { createPhotoLibrary } from './photos/createPhotoLibrary.js';
import { startSession } from './session/startSession.js';
import { createStore } from './store/createStore.js';
import { localQueries } from './store/localQueries.js';

/** Opens the database and starts everything that runs behind the screens. Needs no network. */
export async function startRuntime(services) {
  const database = await openDatabase(await services.openSqlite());
  const { session, sync, stop: stopSession } = await startSession({ services, database });
  const photoLibrary = createPhotoLibrary({ services, database, sync });
  photoLibrary.resumeProcessing();
  const store = createStore({ services, database, session, sync, photoLibrary });

  async function stop() {
    await stopSession();
    store.dispatch(localQueries.util.resetApiState());
    await database.close();
  }

  return { store, stop };
}
