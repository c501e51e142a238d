import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Avatar } from '~/protocol/avatar';
import type { Me, ProfileInput } from '~/protocol/profile';
import { useApi } from '~/src/hooks/account/AccountProvider';

const ME = ['me'];

export function useMeQuery(): UseQueryResult<Me> {
  const api = useApi();
  return useQuery({ queryKey: ME, queryFn: api.me, meta: { keepOffline: true } });
}

export function useSaveMe(): (profile: ProfileInput, avatar?: Avatar) => Promise<void> {
  const api = useApi();
  const queries = useQueryClient();
  return async (profile, avatar) => {
    const me = await api.saveProfile(profile);
    queries.setQueryData(ME, avatar ? await api.saveAvatar(avatar) : me);
  };
}
