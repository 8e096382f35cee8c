export function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => `&#${character.codePointAt(0)};`);
}

export function renderPage(title, content) {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 24rem; margin: 3rem auto; padding: 0 1rem }
  label { display: flex; align-items: center; gap: 0.75rem; min-height: 44px }
  button { width: 100%; min-height: 52px; margin-top: 0.75rem; border: 0; border-radius: 12px;
    background: #2563eb; color: white; font: inherit; font-weight: 600 }
</style>
<h1>${title}</h1>
${content}
</html>`;
}
