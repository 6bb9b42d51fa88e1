<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Export runner</title>
  </head>
  <body>
    <script type="module" src="./exportRunner.ts"></script>
  </body>
</html>
