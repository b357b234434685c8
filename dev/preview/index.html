<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Zunzun</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script src="/canvaskit.js"></script>
    <script type="module">
      // Skia reads this global as it is imported.
      globalThis.CanvasKit = await CanvasKitInit();
      await import('./main.tsx');
    </script>
  </body>
</html>
