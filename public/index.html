<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0e0f11" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#ffffff, #0e0f11);
      }
      #root {
        display: flex;
      }
      /* Gesture Handler forgets a detector's touchAction whenever the gesture's options change. */
      [role='slider'] {
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. <span lang="de">Diese App braucht JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
