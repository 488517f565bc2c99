<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Role Activation preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Simulated phone and tenant"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
