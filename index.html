<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="description" content="Meet and talk in a shared 3D venue." />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Foyer</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Foyer needs JavaScript.</noscript>
    <script type="module" src="/index.web.ts"></script>
  </body>
</html>
