<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #f8f8f5;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Swim Meet Timing needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
