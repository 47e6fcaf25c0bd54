<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#f4f6f8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121418" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style id="expo-reset">
      html {
        color-scheme: light dark;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4f6f8, #121418);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#2d3748, #e2e8f0);
        outline-offset: -2px;
      }
      /* A caret or a backdrop already shows where the focus is. */
      input:not([type='date']):focus-visible,
      textarea:focus-visible,
      [aria-modal]:focus-visible {
        outline: none;
      }
      /* The navigator hides a covered screen with `display: none`. That would lose a virtual list's place, and
         the browser would lay the whole screen out again on the way back. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* A tab that is not chosen lies under the others, and need not be drawn. */
      [style*='z-index: -1'] > [aria-hidden='true'] {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'] {
          visibility: hidden;
        }
      }
      /* These lie unseen over the app's own rows, until the keyboard reaches them. */
      select:focus-visible,
      input[type='date']:focus-visible {
        opacity: 1 !important;
      }
    </style>
    <script src="/app/appearance.js"></script>
  </head>
  <body>
    <noscript>Cashflow needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
