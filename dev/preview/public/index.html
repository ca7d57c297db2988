<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Scrapline</title>
    <link rel="icon" href="data:," />
    <link rel="preload" href="/fonts/Ionicons.ttf" as="font" crossorigin />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="app"></div>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
