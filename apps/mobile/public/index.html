<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Twin Picks</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #000;
        color-scheme: dark;
        scrollbar-color: #333 #000;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The navigator hides a covered screen with `display: none`. A recycling list in it would
         then measure its rows as empty, and load and draw every one of them. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Twin Picks needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
