<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <meta name="color-scheme" content="light dark" />
    <title>Cycling Training Tracker</title>
    <script src="/oauth.js"></script>
  </head>
  <body style="font: 18px system-ui; margin: 2em">
    <p>You can close this window and return to the app.</p>
  </body>
</html>
