<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Export harness</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script
      type="module"
      src="../../../dev/tools/pages/exportRunner.ts"
    ></script>
  </body>
</html>
