<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Pelada</title>
    <meta name="theme-color" content="#060B28" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #060b28;
        overscroll-behavior: none;
      }
      /* The transform keeps sheets and dialogs, which are fixed, inside the column. */
      html body {
        max-width: 480px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url("/icon-192.png") center / 96px no-repeat;
      }
      noscript {
        position: absolute;
        padding: 24px;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar o Pelada.</noscript>
    <div id="root"></div>
  </body>
</html>
