<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Sales Audit</title>
    <link rel="preload" as="font" crossorigin href="/app/fonts/Inter_400Regular.woff2" />
    <link rel="preload" as="font" crossorigin href="/app/fonts/Inter_600SemiBold.woff2" />
    <link rel="preload" as="font" crossorigin href="/app/fonts/Inter_700Bold.woff2" />
    <link rel="preload" as="font" crossorigin href="/app/fonts/MaterialIcons.woff2" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Sales Audit';
        flex: 1;
        display: grid;
        place-items: center;
        background: #dc2626;
        color: white;
        font:
          bold 24px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Sales Audit.</noscript>
    <div id="root"></div>
  </body>
</html>
