<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta content="width=device-width, initial-scale=1" name="viewport">
    <link href="data:," rel="icon">
    <title>%WEB_TITLE%</title>
    <script>
    "use strict";
    // The theme is applied before the first paint, so a dark room sees no flash.
    const chosen = JSON.parse(localStorage.getItem("last-settings"))?.theme;
    const isDark =
      chosen === "dark" ||
      (chosen !== "light" &&
        matchMedia("(prefers-color-scheme: dark)").matches);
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
