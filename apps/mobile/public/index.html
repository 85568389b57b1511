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
    </style>
  </head>
  <body>
    <noscript>Twin Picks needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
