<!doctype html>
<html lang="en">
  <head>
    <title>Blank</title>
    <link rel="icon" href="data:," />
  </head>
</html>
