<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalktrail question gallery</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./gallery/gallery.css" />
  </head>
  <body>
    <div id="gallery"></div>
    <script type="module" src="./gallery/main.tsx"></script>
  </body>
</html>
