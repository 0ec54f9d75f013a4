import { escape } from 'es-toolkit';

export const PAGE_PATH = '/delete-account';
export const CONFIRM_PATH = '/delete-account/confirm';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 26rem; margin: 3rem auto; padding: 0 1rem; background: light-dark(#f8f4ee, #151412); }
  h1 { line-height: 1.2; }
  label { font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; margin: .4rem 0; padding: .85rem 1rem; font: inherit; }
  input { border: 1px solid #69635a; border-radius: 1rem; }
  button { border: 0; border-radius: 2rem; background: #0b7470; color: #fff; font-weight: 600; }
  [role=alert] { color: light-dark(#b3261e, #f6a9a1); }`;

function renderPage(content: string, error?: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Delete your Body Health Tracker account</title>
<style>${STYLE}</style>
<main>
  <h1>Delete your Body Health Tracker account</h1>
  ${content}
  ${error ? `<p role="alert">${escape(error)}</p>` : ''}
</main>
</html>`;
}

export function renderEmailPage(email = '', error?: string): string {
  return renderPage(
    `<p>This deletes every profile, record, photo and inquiry in the account, and cannot be undone. We first email you a code.</p>
    <form method="post" action="${PAGE_PATH}">
      <label>Email <input name="email" type="email" autocomplete="email" value="${escape(email)}" required></label>
      <button>Email me a code</button>
    </form>`,
    error,
  );
}

export function renderCodePage(email = '', error?: string): string {
  return renderPage(
    `<p>We sent six digits to ${escape(email)}.</p>
    <form method="post" action="${CONFIRM_PATH}">
      <input name="email" type="hidden" value="${escape(email)}">
      <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
      <button>Delete everything</button>
    </form>
    <p><a href="${PAGE_PATH}">Ask for a new code</a></p>`,
    error,
  );
}

export function renderDonePage(): string {
  return renderPage(
    '<p role="status">Done. If this address had an account, it is closed, and its data will be wiped within 30 days.</p>',
  );
}
