import { create } from 'zustand';

export const useOpenSheetCount = create<number>(() => 0);

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState(count => count + 1);
  return () => useOpenSheetCount.setState(count => count - 1);
}
