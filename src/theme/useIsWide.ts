import { useWindowDimensions } from 'react-native';

import { sizes } from './tokens';

/** True where the sidebar layout applies. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
