<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>AllOne</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* The page's colour before the app has loaded its theme. */
      html {
        color-scheme: light dark;
        background: var(--page, light-dark(#ededed, #111111));
        scrollbar-color: var(--disabled) transparent;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      html.t_light {
        color-scheme: light;
      }
      html.t_dark {
        color-scheme: dark;
      }
      * {
        scrollbar-width: thin;
      }

      /* Text inputs show the focus by their caret, a form's by a line too, and all else by a ring. */
      :focus-visible {
        outline: 2px solid var(--text);
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
        caret-color: var(--brand);
      }
      input[aria-invalid]:focus-visible,
      textarea[aria-invalid]:focus-visible {
        box-shadow: inset 0 -2px var(--brand);
      }
      /* A screen's title takes the focus only so that Tab starts there. */
      [aria-level='1']:focus-visible {
        outline: none;
      }
      input {
        text-overflow: ellipsis;
      }
      button {
        text-align: inherit;
      }
    </style>
  </head>
  <body>
    <noscript>AllOne needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
