<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="Log board game plays and see who wins most." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#17452f" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12301f" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      /* The header and the background of src/ui/theme.ts, painted before the bundle has loaded. */
      html {
        background: linear-gradient(#17452f 56px, #f5efe1 56px) no-repeat #f5efe1;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: linear-gradient(#12301f 56px, #171612 56px) no-repeat #171612;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Inset, because cards and lists clip what is drawn outside a control. */
      :focus-visible {
        outline-offset: -3px;
      }
      /* A new screen's heading takes the focus, but is not a control. */
      [role='heading']:focus-visible {
        outline: none;
      }
      /* Paper's ripple and switch use inline transitions. */
      @media (prefers-reduced-motion: reduce) {
        * {
          transition-duration: 0s !important;
        }
      }
      noscript {
        display: block;
        padding: 72px 16px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
