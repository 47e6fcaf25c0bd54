export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key);
export const saveSecret = async (key: string, value: string): Promise<void> =>
  localStorage.setItem(key, value);
export const removeSecret = async (key: string): Promise<void> => localStorage.removeItem(key);
