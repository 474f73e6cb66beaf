<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Preview harness</title>
    <link rel="icon" href="data:," />
  </head>
  <!-- Expo's default page clips the root to the window, which can be smaller than the preview. -->
  <body style="width: max-content; margin: 0; padding: 0 2px 2px 0; background: black">
    <div id="root"></div>
  </body>
</html>
