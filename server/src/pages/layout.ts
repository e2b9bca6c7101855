import escapeHtml from 'escape-html';

export interface Page {
  path: string;
  title: string;
  html: string;
}

const STYLE = `
  :root { color-scheme: light dark; --ground: #fff; --surface: #f5f8f7; --text: #111827; --link: #0b6e6b }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #0f1415; --surface: #1a2122; --text: #f4f7f6; --link: #3ddbc9 }
  }
  body { max-width: 40rem; margin: 0 auto; padding: 24px 16px; font: 1rem/1.55 system-ui, sans-serif;
    background: var(--ground); color: var(--text); overflow-wrap: anywhere }
  h1 { font-size: 1.75rem; line-height: 1.2 }
  h2 { margin: 24px 0 8px; font-size: 1.125rem }
  p, li { margin: 8px 0 }
  ul, ol { margin: 0; padding-left: 24px }
  a { color: var(--link) }
  header > strong { color: var(--link); font-size: 1.25rem }
  nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px }
  nav a { padding: 12px 16px; border-radius: 24px; background: var(--surface); font-weight: 600; text-decoration: none }
  nav a[aria-current=page] { background: #3ddbc9; color: #06302c }
  footer { margin-top: 32px; padding: 16px; border-radius: 16px; background: var(--surface) }`;

export function renderPage(page: Page, allPages: Page[], contactEmail: string): string {
  const links = allPages.map(
    ({ path, title }) =>
      `<a href="${path}" aria-current="${path === page.path && 'page'}">${title}</a>`,
  );
  const contact = escapeHtml(contactEmail);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${page.title} · Tidyround</title>
<style>${STYLE}</style>
</head>
<body>
<header><strong>Tidyround</strong><nav>${links.join('')}</nav></header>
<main><h1>${page.title}</h1>${page.html}</main>
<footer>To reach the people who run this server, write to <a href="mailto:${contact}">${contact}</a>.</footer>
</body>
</html>`;
}
