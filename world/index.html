<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Foyer venue</title>
    <link rel="stylesheet" href="./world.css" />
  </head>
  <body>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
