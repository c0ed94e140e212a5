import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePlatform } from '../platform/PlatformContext';

/**
 * Loads a module that imports Skia. On the web such a module fails unless CanvasKit has loaded first,
 * and CanvasKit is too large for the app's start. Unlike `React.lazy`, a failed load can be retried.
 */
export function useSkiaModule<Module>(
  name: string,
  importModule: () => Promise<Module>,
): UseQueryResult<Module> {
  const platform = usePlatform();
  return useQuery({
    queryKey: ['skiaModule', name],
    queryFn: () => platform.loadSkia().then(importModule),
    staleTime: Infinity,
    structuralSharing: false,
  });
}
