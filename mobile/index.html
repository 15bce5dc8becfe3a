<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="The outfits you liked, least recently worn first." />
    <meta name="theme-color" content="#ffffff" />
    <link rel="icon" href="/web/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/web/not-started.css" />
    <title>Lookbook</title>
  </head>
  <body>
    <noscript>Lookbook needs JavaScript. Turn it on for this page, then reload.</noscript>
    <p id="not-started">
      Lookbook could not load. Check your connection and reload. If you run this server: Lookbook
      needs its own host, such as lookbook.example.com, and does not work under a sub-path.
    </p>
    <div id="root"></div>
    <script type="module" src="/index.web.tsx"></script>
  </body>
</html>
