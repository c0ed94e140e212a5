import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { EntityType } from '../api/types';
import type { Database } from '../database/Database';
import { RECORD_DEFINITIONS } from '../repositories/definitions';
import { getRecord, listRecords, type Local } from '../repositories/recordRepository';
import { useWorkspace } from '../store/contexts';

/** Reads the device database, and reads again after each write to one of `tables`. */
export function useLocalQuery<Result>(
  key: readonly unknown[],
  tables: string[],
  read: (database: Database, workspaceId: string) => Promise<Result>,
): UseQueryResult<Result> {
  const { database, workspace } = useWorkspace();
  return useQuery({
    queryKey: [workspace.id, ...key],
    queryFn: () => read(database, workspace.id),
    meta: { tables },
    staleTime: Infinity,
  });
}

/** `data` is undefined while loading, and null for a record that the device does not have. */
export function useRecord<Type extends EntityType>(
  entityType: Type,
  id: string | null | undefined,
): UseQueryResult<Local<Type> | null> {
  return useLocalQuery(
    ['record', entityType, id],
    [RECORD_DEFINITIONS[entityType].table],
    async (database, workspaceId) => (id ? getRecord(database, workspaceId, entityType, id) : null),
  );
}

/** Reads a whole table, so it suits small ones: members, logbooks, tags and templates. */
export function useRecords<Type extends EntityType>(
  entityType: Type,
): UseQueryResult<Local<Type>[]> {
  return useLocalQuery(
    ['records', entityType],
    [RECORD_DEFINITIONS[entityType].table],
    (database, workspaceId) => listRecords(database, workspaceId, entityType),
  );
}

export function useRecordMap<Type extends EntityType>(entityType: Type): Map<string, Local<Type>> {
  const { data } = useRecords(entityType);
  return useMemo(() => new Map(data?.map(record => [record.id, record])), [data]);
}
