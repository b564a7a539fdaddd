import {
  listAssignedProperties,
  listLatestProperties,
} from '../storage/properties';
import { localApi } from './localApi';

// Assigned properties are downloaded first and read last, so during a download
// `hasProperties` is never true before `hasAssignments` is known.
async function readRegisterPresence({ database }) {
  const latestProperties = await listLatestProperties(database, 1);
  const assignedProperties = await listAssignedProperties(database);
  return {
    hasProperties: latestProperties.length > 0,
    hasAssignments: assignedProperties.length > 0,
  };
}

export const { useRegisterPresenceQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    registerPresence: build.query({
      query: () => readRegisterPresence,
      providesTags: ['Property'],
    }),
  }),
});
