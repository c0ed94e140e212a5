import { Platform } from 'react-native';

const SHEET_DISMISSAL_MS = 150;

/**
 * The tap that opens a system picker often closes a sheet too. iOS would present the picker on
 * that sheet and then dismiss both, and the picker's promise would never settle.
 */
export async function waitForSheetDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, SHEET_DISMISSAL_MS));
  }
}
