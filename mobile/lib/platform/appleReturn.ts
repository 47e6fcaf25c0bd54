export const APPLE_RETURN = { from: 'phone', url: (): string => 'cashflow://sign-in' };
