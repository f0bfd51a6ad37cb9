<!doctype html>
<html lang="en">
    <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="description" content="Set up your eReader to send highlights over Wi-Fi." />
        <title>Wireless setup · Linekept</title>
    </head>
    <body>
        <div id="root"></div>
        <noscript>This page needs JavaScript.</noscript>
        <script type="module" src="./main.tsx"></script>
    </body>
</html>
