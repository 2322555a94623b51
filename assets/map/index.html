<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' file:; connect-src 'none'"
    />
    <!-- The native projects copy Leaflet from node_modules to the parent directory. -->
    <link rel="stylesheet" href="../leaflet.css" />
    <link rel="stylesheet" href="map.css" />
  </head>
  <body>
    <div id="map"></div>
    <script src="../leaflet.js"></script>
    <script src="site/tileset.js"></script>
    <script src="map.js"></script>
  </body>
</html>
