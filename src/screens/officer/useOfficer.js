import { useOfficersQuery } from '../../store/listQueries';

/** The query of all officers, with one as its `data`, so that an officer who was listed opens offline. */
export function useOfficer(officerId) {
  const query = useOfficersQuery();
  return {
    ...query,
    data: query.data?.find(officer => officer.id === officerId),
  };
}
