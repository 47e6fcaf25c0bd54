import { expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { csv, importingLedger } from './testing/importingLedger';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });

/** Made-up pairs: the paying account's text, then the card's. */
const WORDINGS = [
  ['HALIFAX CREDIT CARD', 'DIRECT DEBIT PAYMENT'],
  ['BARCLAYCARD DD', 'Payment By Direct Debit'],
  ['AMERICAN EXPRESS DD', 'PAYMENT RECEIVED - THANK YOU'],
  ['NEWDAY LTD', 'Direct Debit Received'],
  ['MBNA LIMITED', 'FASTER PAYMENT RECEIVED'],
  ['TESCO BANK', 'DD PAYMENT RECEIVED D/DEBIT'],
  ['VIRGIN MONEY', 'PAYMENT RECEIVED'],
  ['CAPITAL ONE', 'Online payment'],
  ['JOHN LEWIS FINANCE', 'Thank you for your payment'],
  ['CHASE CREDIT CRD AUTOPAY PPD ID: 4760039224', 'AUTOMATIC PAYMENT - THANK'],
  ['DISCOVER E-PAYMENT 4412', 'INTERNET PAYMENT - THANK YOU'],
  ['APPLECARD GSBANK PAYMENT', 'ACH Deposit Internet transfer from account ending in 1234'],
  ['CITI CARD ONLINE PAYMENT', 'ELECTRONIC PAYMENT-THANK YOU'],
  ['Online Banking payment to CRD 7781', 'BA ELECTRONIC PAYMENT'],
  ['SYNCHRONY BANK CC PYMT', 'MOBILE PYMT'],
  ['TD VISA PREAUTH PYMT', 'PAYMENT - THANK YOU / PAIEMENT - MERCI'],
  ['BPAY TO ANZ CARDS', 'BPAY PAYMENT'],
  ['Kreditkartenabrechnung 4998', 'Ausgleich Kreditkarte gem. Abrechnung'],
  ['Advanzia Bank S.A.', 'Einzahlung'],
  ['LBB Kartenservice', 'Lastschrifteinzug'],
  ['PRLV SEPA AMERICAN EXPRESS CARTE', 'PRELEVEMENT AUTOMATIQUE ENREGISTRE-MERCI'],
  ['RELEVE CB DEBIT DIFFERE', 'REGLEMENT DU RELEVE'],
  ['RECIBO TARJETA VISA', 'PAGO RECIBO MES ANTERIOR'],
  ['ADDEBITO SDD NEXI PAYMENTS', 'ADDEBITO IN C/C SALVO BUON FINE'],
  ['Pagamento de fatura', 'Pagamento recebido'],
  ['INT CARD SERVICES', 'GEINCASSEERD VORIG SALDO'],
  ['SPŁATA KARTY KREDYTOWEJ', 'SPŁATA - PRZELEW WEWNĘTRZNY'],
  ['Autogiro SEB Kort Bank', 'Inbetalning BG'],
  ['Kredi kartı ödemesi', 'Hesaptan ödeme teşekkürler'],
  ['Погашение кредитной карты', 'Внесение средств'],
  ['ｸﾚｼﾞｯﾄｶｰﾄﾞ引落', 'お支払いありがとうございます'],
  ['Thanh toan the tin dung', 'Thanh toan du no'],
];

// A round amount is the harder case, since any other is evidence in itself.
const CASES = WORDINGS.flatMap(([paid = '', received = '']) =>
  ['482.99', '300.00'].flatMap((amount) => [true, false].map((isNamed) => ({ paid, received, amount, isNamed }))),
);

it('measures', async () => {
  const missed: string[] = [];
  for (const { paid, received, amount, isNamed } of CASES) {
  const { send, totals } = await importingLedger(await server.signIn());
  const query = (accountName: string) => ({ spending: 'negative', ...(isNamed && { accountName }) });
  await send(csv('2026-03-01,NORTHWIND SALARY,2000.00', '2026-03-04,LIDL,-20.00', `2026-03-19,${paid},-${amount}`), query('Current'));
  await send(csv(`2026-03-02,IKEA,-${amount}`, `2026-03-20,${received},${amount}`), query('Card'));
  const t = await totals();
  if (t.income !== 2000 || Math.abs(t.expense - 20 - Number(amount)) > 0.001) missed.push(`${amount} ${isNamed} ${paid} ${JSON.stringify(t)}`);
  }
  console.log(missed.length, missed.sort().join('\n'));
}, 200000);
