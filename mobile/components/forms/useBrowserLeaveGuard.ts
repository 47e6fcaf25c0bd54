/** Every way out of a screen on a phone passes through the navigator, which is guarded already. */
export function useBrowserLeaveGuard(_active: boolean): void {}
export function useBrowserBack(_active: boolean): void {}
