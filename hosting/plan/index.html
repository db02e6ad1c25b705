<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'"
    />
    <link rel="icon" href="data:," />
    <title>Meltem</title>
    <style>
      :root {
        --background: #f5f8fb;
        --surface: #fff;
        --border: #dde6ee;
        --text: #102a43;
        --text-secondary: #486581;
        --primary: #0a6aa6;
        --on-primary: #fff;
        --primary-container: #e1eff9;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0b1826;
          --surface: #15263a;
          --border: #26394d;
          --text: #f0f4f8;
          --text-secondary: #bcccdc;
          --primary: #5cb8f5;
          --on-primary: #0b1826;
          --primary-container: #173a57;
        }
      }
      body {
        display: grid;
        place-items: center;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 16px;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.45 system-ui,
          sans-serif;
      }
      main {
        max-width: 22rem;
        padding: 32px 24px 16px;
        border: 1px solid var(--border);
        border-radius: 20px;
        background: var(--surface);
        text-align: center;
        overflow-wrap: anywhere;
      }
      svg {
        padding: 20px;
        border-radius: 50%;
        background: var(--primary-container);
        fill: none;
        stroke: var(--primary);
        stroke-width: 2;
        stroke-linecap: round;
      }
      h1 {
        margin: 12px 0 24px;
        font-size: 1.5rem;
        line-height: 1.2;
      }
      p {
        color: var(--text-secondary);
        font-size: 0.9rem;
      }
      a:not([hidden]) {
        display: block;
        padding: 15px 16px;
        border-radius: 16px;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="48" height="48" viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="5" cy="19" r="2" />
        <circle cx="19" cy="5" r="2" />
        <path d="M7 19h9a3.5 3.5 0 0 0 0-7H8a3.5 3.5 0 0 1 0-7h9" />
      </svg>
      <h1 id="heading">A day plan for Bodrum</h1>
      <a id="open" hidden></a>
      <p id="hint">Copy this link, then tap Import under Plans in the Meltem app.</p>
    </main>
    <script>
      const MESSAGES = {
        en: {
          heading: 'A day plan for Bodrum',
          open: 'Open in Meltem',
          hint: 'You need the Meltem app. If the button does nothing, copy this link and tap Import under Plans.',
          unreadable: "This plan link can't be read",
          unreadableHint: 'Ask for the plan to be sent again.',
        },
        de: {
          heading: 'Ein Tagesplan für Bodrum',
          open: 'In Meltem öffnen',
          hint: 'Sie brauchen die App Meltem. Falls nichts passiert, kopieren Sie diesen Link und tippen Sie unter „Pläne“ auf „Importieren“.',
          unreadable: 'Dieser Plan-Link ist nicht lesbar',
          unreadableHint: 'Lassen Sie sich den Plan erneut senden.',
        },
        tr: {
          heading: 'Bodrum için bir gün planı',
          open: "Meltem'de aç",
          hint: "Meltem uygulaması gerekir. Düğme çalışmazsa bu bağlantıyı kopyalayıp Planlar'da İçe aktar'a dokunun.",
          unreadable: 'Bu plan bağlantısı okunamıyor',
          unreadableHint: 'Planın yeniden gönderilmesini isteyin.',
        },
        ru: {
          heading: 'План на день в Бодруме',
          open: 'Открыть в Meltem',
          hint: 'Нужно приложение Meltem. Если кнопка не работает, скопируйте эту ссылку и нажмите «Импорт» в разделе «Планы».',
          unreadable: 'Не удаётся прочитать ссылку на план',
          unreadableHint: 'Попросите отправить план снова.',
        },
        zh: {
          heading: '博德鲁姆一日行程',
          open: '在 Meltem 中打开',
          hint: '需要安装 Meltem 应用。如果按钮没有反应，请复制此链接，然后在“行程”中点按“导入”。',
          unreadable: '无法读取此行程链接',
          unreadableHint: '请对方重新发送行程。',
        },
      };

      /** The payload is in the fragment, which the browser never sends to the host. The app validates its content. */
      function renderPage() {
        const language = navigator.languages.map((tag) => tag.split('-')[0]).find((code) => code in MESSAGES) ?? 'en';
        const messages = MESSAGES[language];
        const payload = /^#(Wz[\w-]+)/.exec(location.hash)?.[1];
        const openLink = document.getElementById('open');

        document.documentElement.lang = language;
        document.getElementById('heading').textContent = payload ? messages.heading : messages.unreadable;
        document.getElementById('hint').textContent = payload ? messages.hint : messages.unreadableHint;
        openLink.textContent = messages.open;
        openLink.hidden = !payload;
        if (payload) openLink.href = `meltem://plan/${payload}`;
      }

      renderPage();
      addEventListener('hashchange', renderPage);
    </script>
  </body>
</html>
