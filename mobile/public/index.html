<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FAFAFA" />
    <meta name="color-scheme" content="only light" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/touch-icon.png" />
    <title>Под ключ</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #fafafa;
        /* Each weight of Onest is a family of its own and must not be emboldened again. */
        font-synthesis: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        scroll-margin: 32px 0;
      }
      :where(:focus-visible) {
        outline: 2px solid #c2410c;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Включите JavaScript, чтобы открыть «Под ключ».</noscript>
    <div id="root"></div>
  </body>
</html>
