<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Campus Portal</title>
    <base href="/" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Courses, attendance, exams, fees and announcements, online and offline." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f7f4ec" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" type="image/svg+xml" href="icon.svg" />
    <link rel="apple-touch-icon" href="icons/apple-touch.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <script src="first-paint.js"></script>
  </head>
  <body>
    <app-root></app-root>
    <noscript>Campus Portal needs JavaScript. Turn it on for this site, then reload.</noscript>
  </body>
</html>
