export const LINK_OPENED_FROM: 'phone' | 'web' = 'web';

/** Browsers allow a new window only straight after a press, so it opens before its address is known. */
export async function openLinkPage(getUrl: () => Promise<string>): Promise<void> {
  const popup = window.open('', '_blank', 'width=480,height=760');
  if (!popup) throw new Error('Allow pop-ups for this site, then try again.');
  try {
    popup.location.replace(await getUrl());
  } catch (error) {
    popup.close();
    throw error;
  }
}
