import { createRequiredContext } from '../store/createRequiredContext';
import type { Platform } from './types';

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext');
