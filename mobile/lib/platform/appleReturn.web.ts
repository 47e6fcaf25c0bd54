export const APPLE_RETURN = { from: 'web', url: (): string => `${window.location.origin}/app/sign-in` };
