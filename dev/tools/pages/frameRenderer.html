<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Frame renderer</title>
  </head>
  <body>
    <script type="module" src="./frameRenderer.ts"></script>
  </body>
</html>
