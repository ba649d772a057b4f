import escapeHtml from 'escape-html';

const STYLES = `
  :root { color-scheme: light dark; --background: #FFFFFF; --surface: #FAF5EF; --text: #2A1A14;
    --muted: #73615A; --primary: #6B3421; --error: #B3261E; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #17110E; --surface: #251B17; --text: #F5EBE3;
      --muted: #B9A79D; --primary: #F0B98F; --error: #F2B8B5; }
  }
  * { box-sizing: border-box; }
  body { max-width: 42rem; margin: 0 auto; padding: 1.5rem 1.25rem 3rem; overflow-wrap: anywhere;
    background: var(--background); color: var(--text); font: 1rem/1.6 system-ui, sans-serif; }
  header, h1, h2 { font-family: Georgia, serif; font-weight: 600; line-height: 1.25; }
  header, a { color: var(--primary); }
  header { font-size: 1.25rem; }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; }
  li { margin: 0.5rem 0; }
  form, [role='alert'] { padding: 1rem 1.25rem; border-radius: 1rem; background: var(--surface); }
  [role='alert'] { color: var(--error); }
  label { display: block; font-weight: 600; }
  input, button { width: 100%; min-height: 3rem; margin: 0.5rem 0; padding: 0 1rem; font: inherit; }
  input { border: 1px solid var(--muted); border-radius: 0.75rem; background: var(--background); }
  button { border: 0; border-radius: 1.5rem; background: var(--primary); color: var(--background);
    font-weight: 600; cursor: pointer; }
  button.destructive { background: var(--error); }
  nav { display: flex; flex-wrap: wrap; gap: 0.5rem 1.5rem; margin-top: 3rem; }
`;

export function renderContactLink({ email }) {
  return `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`;
}

/** Returns an HTML document. `title` and `body` are HTML. Every page is one path segment deep. */
export function renderPage({ title, body }) {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Nibnote</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>Nibnote</header>
  <main><h1>${title}</h1>${body}</main>
  <nav>
    <a href="privacy">Privacy</a>
    <a href="terms">Terms</a>
    <a href="delete-account">Delete your account</a>
  </nav>
</body>
</html>`;
}
