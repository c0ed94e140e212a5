import { useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { useAccount, useSession } from '../../store/contexts';

/** Returns a function that changes the profile on the server, then the cached one. */
export function useUpdateProfile(): (body: Schemas['ProfileUpdate']) => Promise<void> {
  const { api } = useAccount();
  const session = useSession();
  const queryClient = useQueryClient();
  return async body => {
    const user = await api.request('patch', '/me', { body });
    queryClient.setQueryData(['profile'], user);
    await session.setUser(user);
  };
}
