import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getValue, setValue } from '../repositories/keyValueRepository';
import { useWorkspace } from '../store/contexts';
import { useAction } from './useAction';

/**
 * State of this user in this workspace that survives a restart. It is undefined while loading, and a
 * new value shows before its write commits.
 */
export function useStoredValue<Value>(
  name: string,
  initialValue: Value,
): [Value | undefined, (value: Value) => void] {
  const { database, workspace } = useWorkspace();
  const queryClient = useQueryClient();
  const key = `${name}:${workspace.id}`;
  const queryKey = ['storedValue', key];
  const { data, isError } = useQuery({
    queryKey,
    queryFn: async () => (await getValue<Value>(database, key)) ?? initialValue,
    staleTime: Infinity,
  });
  const saving = useAction((value: Value) =>
    database.write(transaction => setValue(transaction, key, value)),
  );

  function storeValue(value: Value) {
    queryClient.setQueryData(queryKey, value);
    saving.run(value);
  }
  return [isError ? (data ?? initialValue) : data, storeValue];
}
