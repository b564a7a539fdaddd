import {
  readRoutePlan,
  setStopDone,
  writeRoutePlan,
} from '../storage/routePlan';
import { localApi } from './localApi';
import { remoteApi } from './remoteApi';

const formatPair = ({ lat, lon }) => `${lat},${lon}`;

async function requestRoutePlan(client, { origin, properties }) {
  const stops = properties.map(({ id, lat, lon }) => ({ id, lat, lon }));
  try {
    return await client.request({
      method: 'POST',
      path: '/route-plans',
      body: {
        origin: origin ? { lat: origin.lat, lon: origin.lon } : undefined,
        stops,
      },
    });
  } catch (error) {
    // An officer who plans from home, away from the map's roads, starts at the first stop.
    if (origin && ['origin_outside_map', 'no_route'].includes(error.code)) {
      return requestRoutePlan(client, { properties });
    }
    throw error;
  }
}

async function computeRoutePlan({ client, clock }, selection) {
  const { stops, unreachableStopIds } = await requestRoutePlan(
    client,
    selection,
  );
  return {
    plannedAt: clock.now(),
    stops: [
      ...stops,
      ...unreachableStopIds.map(id => ({ id, isUnreachable: true })),
    ],
  };
}

export const {
  useAddressSuggestionsQuery,
  useRouteQuery,
  useComputeRoutePlanMutation,
} = remoteApi.injectEndpoints({
  endpoints: build => ({
    addressSuggestions: build.query({
      query: text => ({
        method: 'GET',
        path: '/geocode',
        params: { query: { q: text } },
      }),
      transformResponse: list => list.items,
    }),
    route: build.query({
      query: ({ from, to }) => ({
        method: 'GET',
        path: '/route',
        params: { query: { from: formatPair(from), to: formatPair(to) } },
      }),
    }),
    computeRoutePlan: build.mutation({
      query: selection => workspace => computeRoutePlan(workspace, selection),
    }),
  }),
});

export const {
  useRoutePlanQuery,
  useSaveRoutePlanMutation,
  useSetStopDoneMutation,
} = localApi.enhanceEndpoints({ addTagTypes: ['RoutePlan'] }).injectEndpoints({
  endpoints: build => ({
    routePlan: build.query({
      query: () => workspace => readRoutePlan(workspace.database),
      providesTags: ['RoutePlan', 'Property'],
    }),
    saveRoutePlan: build.mutation({
      query: plan => workspace => writeRoutePlan(workspace.database, plan),
      invalidatesTags: ['RoutePlan'],
    }),
    setStopDone: build.mutation({
      query: stop => workspace =>
        setStopDone(workspace.database, stop.id, stop.isDone),
      invalidatesTags: ['RoutePlan'],
    }),
  }),
});
