<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Body Health Tracker</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
        background: #e3dcd1;
      }
      /* The body is the device's screen: its transform also confines fixed-position modals to it. */
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      #panel {
        position: fixed;
        top: 0;
        right: 0;
        bottom: 0;
        display: flex;
        pointer-events: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #2e2b27;
        }
      }
      [data-scaled] {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
