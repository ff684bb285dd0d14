<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#14121F" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root :is(button, [role], [tabindex='0']):not([aria-modal]):focus-visible {
        outline: 3px solid CanvasText;
        outline-offset: 1px;
        box-shadow: 0 0 0 6px Canvas;
        z-index: 1;
      }
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <noscript>Everyday needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
