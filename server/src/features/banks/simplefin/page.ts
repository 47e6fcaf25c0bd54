import { ACCOUNT_KIND_LABELS } from '@cashflow/core/banks/accountKinds';
import { formatMoney } from '@cashflow/core/money/format';
import { html, type Html } from '../link/html';
import type { LinkContext } from '../provider';
import type { AccountSetup, SimpleFinState } from './accounts';

function tokenForm(server: URL, button: Html): Html {
  return html`<form method="post">
    <div class="card">
      <p>
        Make a setup token at
        <a href="${server.href.replace(/\/$/, '')}/create" target="_blank" rel="noreferrer">${server.host}</a
        >, then paste it here. It gives read-only access, and works once.
      </p>
      <label class="field">
        Setup token
        <textarea
          name="token"
          rows="4"
          required
          autocomplete="off"
          autocapitalize="off"
          spellcheck="false"
        ></textarea>
      </label>
    </div>
    ${button}
  </form>`;
}

function accountFields(account: AccountSetup, index: number, ledgerCurrency: string): Html {
  const { name, institution, currency, reportedMinor } = account;
  const balance = reportedMinor === null ? 'no balance' : formatMoney(reportedMinor, currency, 'en');
  const tick = (field: 'debtIsPositive' | 'spendingIsPositive', label: string): Html =>
    html`<label class="choice">
      <input type="checkbox" name="${field}${index}" ${account[field] && html`checked`} />
      <span>${label}</span>
    </label>`;
  return html`<fieldset class="card">
    <legend>${name}</legend>
    <p>
      ${institution} reports ${balance}.
      ${currency !== ledgerCurrency && `It is not in ${ledgerCurrency}, so it stays out of this ledger's figures.`}
    </p>
    <label class="field">
      Kind of account
      <select name="kind${index}">
        ${Object.entries(ACCOUNT_KIND_LABELS).map(
          ([kind, label]) =>
            html`<option value="${kind}" ${kind === account.kind && html`selected`}>${label}</option>`,
        )}
      </select>
    </label>
    <details ${(account.debtIsPositive || account.spendingIsPositive) && html`open`}>
      <summary>Signs the wrong way round?</summary>
      ${tick('debtIsPositive', 'On this card or loan, a positive balance is money I owe')}
      ${tick('spendingIsPositive', 'This bank reports spending as positive amounts')}
    </details>
  </fieldset>`;
}

export function renderSimpleFinPage(server: URL, state: SimpleFinState | null, context: LinkContext): Html {
  if (!state) return tokenForm(server, html`<button name="action" value="claim">Continue</button>`);
  if (context.signedOutBecause !== undefined) {
    return html`<p>${context.signedOutBecause}</p>
      ${tokenForm(server, html`<button name="action" value="claim">Use this token</button>`)}
      <form method="post">
        <p>If you only had to sign in to your bank there, the old token still works.</p>
        <button class="plain" name="action" value="list">Try the old token</button>
      </form>`;
  }
  const newToken = html`<details>
    <summary>Use a new token</summary>
    ${tokenForm(server, html`<button class="plain" name="action" value="claim">Use this token</button>`)}
  </details>`;
  if (!state.accounts) {
    return html`<form method="post">
        <p>Your token was accepted, but no accounts have been listed yet.</p>
        <button name="action" value="list">Try again</button>
      </form>
      ${newToken}`;
  }
  return html`<form method="post">
      <p>Check each account's kind. Cards and loans count against your net worth.</p>
      ${state.accounts.map((account, index) => accountFields(account, index, context.currency))}
      <button name="action" value="confirm">${context.connected ? 'Save and sync' : 'Connect'}</button>
      ${
        context.connected &&
        html`<button class="plain" name="action" value="list">Look for new accounts</button>`
      }
    </form>
    ${newToken}`;
}
