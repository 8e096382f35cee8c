import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { USER_DATA_TABLES } from '../database/sqlFragments.js';

/** Caches reads of the on-device database. Each tag is a table name. */
export const localQueries = createApi({
  reducerPath: 'localQueries',
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: 0,
  tagTypes: USER_DATA_TABLES,
  endpoints: () => ({}),
});

/**
 * Returns a hook that runs `selectData(database, argument)` and repeats it after each write to one
 * of `tables`. The hook returns undefined while loading and throws to the error boundary on failure.
 */
export function createQueryHook(name, tables, selectData) {
  const { endpoints } = localQueries.injectEndpoints({
    overrideExisting: true,
    endpoints: (builder) => ({
      [name]: builder.query({
        providesTags: tables,
        queryFn: async (argument, { extra }) => ({
          data: await selectData(extra.database, argument),
        }),
      }),
    }),
  });
  // Selecting only these fields avoids a render when a repeated query returns the same rows.
  const options = { selectFromResult: ({ currentData, error }) => ({ currentData, error }) };

  return function useLocalQuery(argument) {
    const { currentData, error } = endpoints[name].useQuery(argument, options);
    if (error) throw new Error(`Query ${name} failed: ${error.message}`);
    return currentData;
  };
}
