<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A horizontal drag on a chart must not trigger the browser's swipe-back navigation. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* As on a phone, an icon keeps its size beside a long text. */
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
