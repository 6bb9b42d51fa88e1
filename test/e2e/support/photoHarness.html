<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Photo harness</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module">
      import { loadSkia } from '../../../dev/loadSkia';

      window.harness = loadSkia().then(() => import('./photoHarness'));
    </script>
  </body>
</html>
