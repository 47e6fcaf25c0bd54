import { expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { importingLedger } from './testing/importingLedger';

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
];

/** Nothing in these texts is understood, so the accounts and an amount that is not round must do. */
const UNKNOWN_WORDINGS = [
  ['ｸﾚｼﾞｯﾄｶｰﾄﾞ引落', 'お支払いありがとうございます'],
  ['Thanh toan the tin dung', 'Thanh toan du no'],
];

it('finds each repayment, whichever file comes first', async () => {
  const repayments = [
    ...WORDINGS.map((texts, index) => ({ texts, amount: `${300 + 5 * index}.00` })),
    ...UNKNOWN_WORDINGS.map((texts, index) => ({ texts, amount: `48${index}.99` })),
  ];
  const files = {
    Current: repayments.map(({ texts, amount }) => `2026-03-19,${texts[0]},-${amount}`),
    Card: repayments.map(({ texts, amount }) => `2026-03-20,${texts[1]},${amount}`),
  };
  for (const order of [Object.entries(files), Object.entries(files).reverse()]) {
    const { into, rows } = await importingLedger(await server.signIn());
    for (const [account, lines] of order) await into(account, ...lines);
    const missed = (await rows()).filter(({ isTransfer, pairedWith }) => !isTransfer || !pairedWith);
    expect(missed.map(({ bankText }) => bankText)).toEqual([]);
  }
});
