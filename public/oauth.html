<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Voice Dictation Recorder</title>
    <script src="/oauth.js"></script>
  </head>
  <body>
    <p>You can close this window.</p>
    <p lang="de">Sie können dieses Fenster schließen.</p>
  </body>
</html>
