<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>{{.Title}} · {{.Organisation}}</title>
    <style>{{.Stylesheet}}</style>
  </head>
  <body>
    <header>
      <div class="column">
        {{if .LogoURL}}<img src="{{.LogoURL}}" alt="" />{{end}}
        <p dir="auto">{{.Organisation}}</p>
        <a href="?lang={{.Text.OtherLanguage}}" lang="{{.Text.OtherLanguage}}">{{.Text.OtherLanguageName}}</a>
      </div>
    </header>
    <main class="column">
      <section class="card {{.Tone}}">
        <div class="summary">
          <span class="icon">{{template "icon" .Icon}}</span>
          <h1>{{.Title}}</h1>
          <p>{{.Body}}</p>
        </div>
        {{with .Document}}
        <dl>
          <div><dt>{{$.Text.Type}}</dt><dd>{{.Type}}</dd></div>
          <div><dt>{{$.Text.Number}}</dt><dd class="number">{{.Number}}</dd></div>
          <div><dt>{{$.Text.ProvisionalNumber}}</dt><dd class="number">{{.ProvisionalNumber}}</dd></div>
          <div><dt>{{$.Text.IssuedOn}}</dt><dd>{{.IssuedOn}}</dd></div>
          <div><dt>{{$.Text.Status}}</dt><dd><span class="pill {{.StatusTone}}">{{.Status}}</span></dd></div>
          {{if .CorrectedBy}}<div><dt>{{$.Text.CorrectedBy}}</dt><dd class="number">{{.CorrectedBy}}</dd></div>{{end}}
        </dl>
        <p class="note">{{$.Text.PrivacyNote}}</p>
        {{end}}
      </section>
      {{if .ContactLines}}
      <section class="card contact">
        <h2>{{.Text.Contact}}</h2>
        <address>{{range .ContactLines}}<span dir="auto">{{.}}</span>{{end}}</address>
      </section>
      {{end}}
    </main>
    <footer>{{template "icon" "logo"}} Aplomb</footer>
  </body>
</html>
{{define "icon"}}<svg viewBox="0 0 24 24" aria-hidden="true">
  {{- if eq . "check"}}<path d="M12 3l7 3v5c0 4.6-2.8 8.2-7 10-4.2-1.8-7-5.4-7-10V6z" /><path d="M8.8 12l2.3 2.3 4.2-4.6" />
  {{- else if eq . "clock"}}<circle cx="12" cy="12" r="9" /><path d="M12 7v5l3.2 2" />
  {{- else if eq . "ban"}}<circle cx="12" cy="12" r="9" /><path d="M5.7 5.7l12.6 12.6" />
  {{- else if eq . "search"}}<circle cx="10.5" cy="10.5" r="6.5" /><path d="M15.4 15.4L20 20" />
  {{- else if eq . "info"}}<circle cx="12" cy="12" r="9" /><path d="M12 11v5.5M12 7.6v.1" />
  {{- else}}<path d="M6 3h12M12 3v8" /><path d="M12 10l4 4-4 8-4-8z" fill="currentColor" stroke="none" />
  {{- end}}</svg>{{end}}
