<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Render harness</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module">
      import { loadSkia } from '../../../dev/loadSkia';

      window.harness = loadSkia().then(() => import('./renderHarness'));
    </script>
  </body>
</html>
