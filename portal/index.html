<!doctype html>
<html lang="pl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Mapa straży pożarnych i alarmowanie OSP" />
    <title>Zastęp</title>
    <link rel="icon" href="../assets/favicon.png" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./global.css" />
  </head>
  <body>
    <noscript>Zastęp wymaga JavaScriptu. Zastęp needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
