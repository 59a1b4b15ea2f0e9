<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Campus Portal needs an update</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" type="image/svg+xml" href="icon.svg" />
    <style>
      body {
        max-width: 30em;
        margin: 0 auto;
        padding: 64px 20px;
        background: #f7f4ec;
        color: #1f231e;
        font: 16px/1.5 sans-serif;
      }
      h1 {
        font:
          600 1.5em/1.25 Georgia,
          serif;
      }
      a {
        color: #1d5c43;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>This device needs an update</h1>
      <p>The part of it that shows web pages is too old for the portal.</p>
      <ul>
        <li>
          On Android, update <strong>Android System WebView</strong> and <strong>Chrome</strong> in the Play Store.
        </li>
        <li>On an iPhone or iPad, update to iOS 16.4 or later.</li>
        <li>On a computer, update the browser.</li>
      </ul>
      <p>Then <a href="/">open the portal again</a>. Any unsent work is still on this device.</p>
    </main>
  </body>
</html>
