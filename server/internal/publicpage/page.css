:root {
  --header: #085ca7;
  --background: #f1f2f7;
  --card: #ffffff;
  --border: #e2e2e2;
  --text: #121820;
  --secondary: #5b6066;
}
.neutral { --tone: #085ca7; --fill: #e3eef8; }
.success { --tone: #086e19; --fill: #dff3e2; }
.warning { --tone: #7a4b00; --fill: #fdefcb; }
.danger { --tone: #b3261e; --fill: #fbe4e2; }
@media (prefers-color-scheme: dark) {
  :root {
    --header: #0b3a63;
    --background: #0e1116;
    --card: #1a1f27;
    --border: #2e3540;
    --text: #f2f4f7;
    --secondary: #a9b0ba;
  }
  .neutral { --tone: #7db8f0; --fill: #14304a; }
  .success { --tone: #86db95; --fill: #14321b; }
  .warning { --tone: #f5c768; --fill: #3a2c0c; }
  .danger { --tone: #ffa39b; --fill: #431a17; }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.4 system-ui, -apple-system, Roboto, 'Segoe UI', sans-serif;
  overflow-wrap: anywhere;
}
svg { fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.column { max-width: 32rem; margin: 0 auto; padding: 0 16px; }
header { background: var(--header); color: #ffffff; padding: 16px 0 64px; border-radius: 0 0 24px 24px; }
header .column { display: flex; align-items: center; gap: 12px; }
header img { width: 44px; height: 44px; padding: 4px; border-radius: 10px; background: #ffffff; object-fit: contain; }
header p { flex: 1; font-size: 1.0625rem; font-weight: 700; line-height: 1.25; }
header a { color: inherit; padding: 14px 0 14px 8px; white-space: nowrap; text-underline-offset: 3px; }
main.column { margin-top: -48px; }
.card { background: var(--card); border: 1px solid var(--border); border-radius: 12px; margin-bottom: 12px; }
.summary { padding: 28px 20px 24px; text-align: center; }
.summary p { color: var(--secondary); }
.icon { display: inline-flex; padding: 18px; border-radius: 50%; background: var(--fill); color: var(--tone); }
.icon svg { width: 36px; height: 36px; }
h1 { font-size: 1.25rem; line-height: 1.3; margin: 12px 0 6px; }
dl { padding: 0 16px; }
dl div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 16px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}
@media (max-width: 23rem) {
  dl div { flex-direction: column; align-items: flex-start; }
}
dt { color: var(--secondary); }
dd { font-weight: 600; }
.number { font-variant-numeric: tabular-nums; }
.pill { display: inline-block; padding: 3px 12px; border-radius: 16px; background: var(--fill); color: var(--tone); font-size: 0.8125rem; font-weight: 700; }
.note { padding: 12px 16px; border-top: 1px solid var(--border); color: var(--secondary); font-size: 0.8125rem; }
.contact { padding: 16px; }
h2 { font-size: 1rem; margin-bottom: 4px; }
address { display: grid; color: var(--secondary); font-style: normal; }
footer { display: flex; justify-content: center; align-items: center; gap: 4px; padding: 12px 16px 32px; color: var(--secondary); font-size: 0.8125rem; font-weight: 600; }
footer svg { width: 18px; height: 18px; }
