<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Passada dev panel</title>
  <link rel="stylesheet" href="panel.css" />
  <script type="module" src="panel.js"></script>
  <header>
    <h1>Passada dev panel</h1>
    <a id="app" target="_blank">Open the app</a>
  </header>
  <p id="problem" role="alert"></p>
  <main>
    <section>
      <h2>Inbox</h2>
      <p>Sign in with any address. Its code arrives here.</p>
      <ul id="inbox"></ul>
    </section>
    <section>
      <h2>Clock</h2>
      <p><strong id="now"></strong></p>
      <p>The server and the app both follow it. Next week is proposed on Saturday at 18:00.</p>
      <div id="jumps"></div>
    </section>
    <section>
      <h2>Sample athletes</h2>
      <p>Create one, then sign in with its address.</p>
      <ul id="samples"></ul>
    </section>
    <section>
      <h2>The browser's phone</h2>
      <ul id="switches"></ul>
    </section>
  </main>
</html>
