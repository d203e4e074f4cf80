/** Whether the screen's rows can be measured. A phone keeps the layout of a covered screen. */
export function useHasLayout(): boolean {
  return true;
}
