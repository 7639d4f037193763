<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bullfloat</title>
    <link rel="icon" href="/static/app-mark.svg" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel"></aside>
    <script id="bundle" src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
