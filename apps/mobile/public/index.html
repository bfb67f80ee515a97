<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta content="width=device-width, initial-scale=1" name="viewport">
    <!-- Inline, since a browser asks for an icon file again on each screen, even offline. -->
    <link
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='-44 -44 88 88'%3E%3Ccircle r='44' fill='%230a101c'/%3E%3Cpath d='M-22 2A22 22 0 1 1 22 2Q8 3 0 10Q-8 3-22 2Z' fill='%23f0bc6b'/%3E%3Cpath d='M-32 13Q-13 9 0 21Q13 9 32 13' fill='none' stroke='%23fff' stroke-width='6' stroke-linecap='round'/%3E%3C/svg%3E"
      rel="icon"
    >
    <title>%WEB_TITLE%</title>
    <script>
    "use strict";
    // Before the first paint, so that a dark room sees no flash.
    const isDark = matchMedia("(prefers-color-scheme: dark)").matches;
    document.documentElement.classList.add(isDark ? "dark" : "light");
    </script>
    <style>
    html,
    body,
    #root {
      height: 100%;
    }
    html {
      background: var(--color-page);
    }
    html.dark {
      color-scheme: dark;
    }
    body {
      overflow: hidden;
    }
    #root {
      display: flex;
    }
    /* A covered screen keeps its size. Without one, its list measures every row
       as empty, draws them all and loses its place. */
    #root div[aria-hidden="true"][style*="display: none"] {
      display: flex !important;
      visibility: hidden;
    }
    </style>
  </head>
  <body>
    <noscript>Devotional Journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
