<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Full Nine</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="app"></div>
    <script type="module">
      import { mountApp } from '../../../dev/browser/mountApp';
      import { emulateFontScale } from './fontScale';

      if (localStorage.fontScale) {
        emulateFontScale(Number(localStorage.fontScale));
      }
      mountApp();
    </script>
  </body>
</html>
