<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sketchtally preview</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/wght.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="root"><p class="building">Building the preview…</p></main>
    <aside id="panel"></aside>
    <script defer src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
