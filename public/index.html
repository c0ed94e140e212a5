<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#2463EB" />
    <meta
      name="description"
      content="Notes, photos, tasks and signatures for your team. With or without signal."
    />
    <title>Jornada</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="stylesheet" href="/vendor/inter/index.css" />
    <link rel="stylesheet" href="/shell.css" />
  </head>
  <body>
    <noscript>Jornada needs JavaScript. / Jornada necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
