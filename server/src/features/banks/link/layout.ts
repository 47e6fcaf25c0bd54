import { createHash } from 'node:crypto';
import type { LinkStep } from '../provider';
import { html, Html } from './html';

const STYLE = `
:root { color-scheme: light dark; --page: #F4F6F8; --card: #FFF; --text: #1A1D21; --muted: #5C6570;
  --outline: #E2E6EA; --accent: #2D3748; --on-accent: #FFF; --good: #147A3A; --bad: #C62836; --warn: #8A5300; }
@media (prefers-color-scheme: dark) { :root { --page: #121418; --card: #1C1F24; --text: #F0F2F5; --muted: #9AA3AD;
  --outline: #2E3339; --accent: #E2E8F0; --on-accent: #121418; --good: #4ADE80; --bad: #F87171; --warn: #F5BE5B; } }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
main, form, .card { display: flex; flex-direction: column; gap: 12px; }
main { max-width: 480px; margin: auto; padding: 24px 16px 40px; }
h1 { font-size: 1.375rem; }
header, header p { text-align: center; }
p { color: var(--muted); font-size: .9375rem; }
form > p { padding: 0 4px; }
a { color: var(--text); font-weight: 600; }
.card { background: var(--card); border: 1px solid var(--outline); border-radius: 20px; padding: 16px; }
legend { float: left; padding: 0; font-weight: 700; }
.badge, .notice, .error { border-radius: 20px; padding: 12px 16px; font-weight: 600;
  background: color-mix(in srgb, currentColor 7%, var(--card)); }
.badge { color: var(--warn); text-align: center; } .notice { color: var(--good); } .error { color: var(--bad); }
.choice { display: flex; gap: 12px; align-items: center; min-height: 44px; font-size: .875rem; color: var(--muted); }
.choice b { display: block; font-size: 1rem; font-weight: 600; color: var(--text); }
.choice input { flex: none; width: 22px; height: 22px; accent-color: var(--accent); }
.field { display: grid; gap: 4px; font-size: .8125rem; color: var(--muted); }
textarea, select { width: 100%; min-height: 44px; padding: 10px 12px; border: 1px solid var(--muted); border-radius: 12px;
  background: var(--card); color: var(--text); font: 1rem Inter, system-ui, sans-serif; resize: vertical; }
summary { padding: 12px 4px; font-size: .9375rem; font-weight: 600; cursor: pointer; }
button, .button { display: grid; align-items: center; min-height: 50px; padding: 8px 20px; border: 0; border-radius: 20px;
  background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 600; text-align: center;
  text-decoration: none; cursor: pointer; }
button:active, .button:active { opacity: .7; }
button:disabled { opacity: .4; cursor: default; }
.plain { background: var(--outline); color: var(--text); }
.row { min-height: 44px; padding: 8px 14px; background: var(--page); color: var(--text); text-align: left; font-weight: 500; }
`;

// A second press while the first is under way would spend a token that works only once.
const SCRIPT = `
document.getElementById('close')?.addEventListener('click', () => window.close());
let sent = false;
addEventListener('submit', (event) => { if (sent) event.preventDefault(); sent = true; });
addEventListener('pageshow', () => { sent = false; });
`;

const hashOf = (source: string): string => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const LINK_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'content-security-policy':
    `default-src 'none'; style-src ${hashOf(STYLE)}; script-src ${hashOf(SCRIPT)}; ` +
    "form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
};

interface LinkPage {
  title: string;
  subtitle?: string;
  message?: LinkStep<never>['message'];
  body?: Html;
  /** On a phone the page returns to the app; in a browser it is a window of its own, and closes. */
  openedFrom?: 'phone' | 'web' | null;
}

export function linkPage({ title, subtitle, message, body, openedFrom }: LinkPage): string {
  const look = body ? 'plain' : '';
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${new Html(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <header>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </header>
          ${
            message &&
            html`<p class="${message.tone}" role="${message.tone === 'error' ? 'alert' : 'status'}">
              ${message.text}
            </p>`
          }
          ${body}
          ${openedFrom === 'phone' && html`<a class="button ${look}" href="cashflow://bank">Back to Cashflow</a>`}
          ${openedFrom === 'web' && html`<button id="close" class="${look}">Back to Cashflow</button>`}
        </main>
        ${new Html(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`.markup;
}
