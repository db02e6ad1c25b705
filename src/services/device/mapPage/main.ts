// The entry point of the page in the WebView. `npm run map:build` bundles it into ../mapPageHtml.ts.
import { postToApp, subscribeToApp } from './bridge';
import { createMapController } from './mapController';

async function startPage(): Promise<void> {
  await loadScript(document.body.dataset.scriptUrl!);
  // Throws when the response did not define `ymaps3`.
  await ymaps3.ready;
  subscribeToApp(createMapController(document.getElementById('map')!));
  postToApp({ type: 'ready' });
}

function loadScript(url: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = resolve;
    script.onerror = reject;
    document.head.append(script);
  });
}

startPage().catch(() => postToApp({ type: 'error' }));
