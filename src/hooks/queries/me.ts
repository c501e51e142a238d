import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Me, MePatch } from '~/protocol/profile';
import { useAccount } from '~/src/hooks/account/AccountProvider';

const ME = ['me'];

export function useMeQuery(): UseQueryResult<Me> {
  const { api, signedIn } = useAccount();
  return useQuery({
    queryKey: ME,
    queryFn: api.me,
    enabled: signedIn,
    meta: { keepOffline: true },
  });
}

/** Sends only what it is given, so that what another device saved meanwhile stays. */
export function useSaveMe(): (patch: MePatch) => Promise<Me> {
  const { api } = useAccount();
  const queries = useQueryClient();
  return async (patch) => {
    const me = await api.updateMe(patch);
    // A read that began before the save would put the old values back.
    await queries.cancelQueries({ queryKey: ME });
    queries.setQueryData(ME, me);
    return me;
  };
}
