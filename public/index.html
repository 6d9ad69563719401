<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #121212;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #fff;
      }
    </style>
    <script>
      // Without the worker, as in a private window, the app still runs while it is online.
      addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn));
    </script>
  </head>
  <body>
    <noscript>Cobblewatt needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
