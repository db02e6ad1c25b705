/** Tries `urls` in order until `openUrl` resolves. Returns false when it rejects for all of them. */
export async function openFirstUrl(urls: readonly string[], openUrl: (url: string) => Promise<void>): Promise<boolean> {
  for (const url of urls) {
    try {
      await openUrl(url);
      return true;
    } catch {
      // No installed app handles this URL.
    }
  }
  return false;
}
