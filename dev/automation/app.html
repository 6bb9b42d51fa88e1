<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Huefold</title>
    <link rel="icon" href="/dev/favicon.png" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./appEntry.ts"></script>
  </body>
</html>
