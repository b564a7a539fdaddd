<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test sign-in</title>
    <style>
      body { margin: 0; background: #f1f2f7; color: #121820; font: 15px/21px system-ui, sans-serif; }
      main { max-width: 400px; margin: 0 auto; padding: 24px 16px; }
      h1 { margin: 0 0 4px; font-size: 20px; }
      p, small { margin: 0; color: #5b6066; }
      form { display: grid; gap: 8px; margin-top: 16px; }
      button, input { box-sizing: border-box; width: 100%; min-height: 48px; padding: 8px 16px; border: 1px solid #c9ccd1; border-radius: 10px; background: #fff; color: inherit; font: inherit; }
      button { cursor: pointer; text-align: left; }
      button:hover { border-color: #085ca7; }
      button small { display: block; }
      .primary { border: 0; background: #085ca7; color: #fff; font-weight: 700; text-align: center; }
    </style>
  </head>
  <body>
    {{define "query"}}{{range $name, $values := .}}<input type="hidden" name="{{$name}}" value="{{index $values 0}}" />{{end}}{{end}}
    <main>
      <h1>Test sign-in</h1>
      <p>This development identity provider asks for no password.</p>
      <form>
        {{template "query" .Query}} {{range .Logins}}
        <button name="email" value="{{.Email}}"><strong>{{.FullName}}</strong> <small>{{.Label}}</small></button>
        {{end}}
      </form>
      <form>
        {{template "query" .Query}}
        <label for="email">Another email address</label>
        <input id="email" name="email" type="email" autocapitalize="none" required />
        <button class="primary">Sign in</button>
      </form>
    </main>
  </body>
</html>
