<!doctype html>
<html lang="en">
    <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
            name="description"
            content="Save your Kobo highlights as a file for Linekept. Nothing leaves your computer."
        />
        <title>Export · Linekept</title>
    </head>
    <body>
        <div id="root"></div>
        <noscript>This page needs JavaScript.</noscript>
        <script type="module" src="./export/main.tsx"></script>
    </body>
</html>
