// The words that banks put around the other party's name, without case or accents. `a_b` is a phrase, and `#` a
// long number or a date. Wording that is not here is learnt from the ledger's own lines: see `learnWording.ts`.

export interface BankWords {
  // No name begins with a word of the first five lists. Four of them also say how the money went.
  card: string;
  bill: string;
  transfer: string;
  /** Services through which only people are paid. */
  person?: string;
  any: string;
  /** These are the bank's when more of its words follow: "MOBILE PURCHASE", but not "MOBILE CAR WASH". */
  before: string;
  /** These are the bank's after one of its words in the same language. */
  after: string;
  /** So are these, and the name comes next. */
  links: string;
}

const ENGLISH: BankWords = {
  card: `purchase purchases pur purch pos apos opos fpos posc eftpos checkcard chkcard ckcd dbcrd dbt contactless
    visa vis mastercard maestro mastermoney nnt nst idp c_idp interac_transit point_of_sale applepay aplpay gglpay
    gpay googlepay apple_pay google_pay samsung_pay tap_and_pay vdp vdc vpp cnc_# tkn_# ecom card_# c_# debit_card
    check_card chk_card cheque_card checking_card mastermoney_card check_crd chk_crd debit_crd dbt_crd card_payment
    card_transaction card_refund card_credit card_adj card_return credit_card_debit credit_from sign_based
    payment_authorized_on transfer_authorized_on with_cash_back w_cash round_up_credit_from
    presentment twint visa_direct purch_w_cb pos_mac p2p_w_d miscellaneous_debit
    visa_check_card visa_checking vsa_pur vsa_recur atm_pos pos_atm atm_debit_card p_o_s db_crd d_c_set d_c_settlement chkcardpos
    pos_wdr dbt_wdr purchase_on_# purchase_sig pos_signature pos_settlement pos_authorisation authorisation_only temp_auth
    interac_flash epos paywave tap_go wlt cls_# spent_at credit_voucher merchandise_service_return adjustment_credit purchase_ret`,
  bill: `ach ach_trans bpay payto billpay bill_pay bill_payment bill_payment_#_bp bill_pmt direct_debit d_d dd preauthorized preauthorised preauth
    pre_authorized pre_authorised pre_auth by_authority misc_payment misc_payments miscellaneous_payment miscellaneous_payments fees_dues
    payable_pmt webpayment autopay_to inter_fi_fund_tr_dr inter_fi_fund_tr_cr web_single web_recur mb_bill_payment pc_bill_payment bill_payment_mb bill_payment_pc directdebit eft_credit ach_credit
    websingle webrecur tel_single direct_withdrawal web_initiated_payment payment_no_fee gc_re obp`,
  transfer: `transfer transfers transfer_to_other_bank transfer_to_cba_a_c customer_transfer customer_transfer_dr free_interac tfr tf_# xfer trsf tfer trnsfr etransfer etrnsfr etfr e_transfer e_tfr osko payid sct_deposit
    faster_payment faster_payments standing_order sent_money received_money pay_anyone inward_payment outward_payment
    outward_faster bank_credit direct_credit bank_giro_credit fulfill_request monzo_to_monzo payment_from received_from upi upi_dr upi_cr
    m_banking_payment mobile_banking_payment internet_banking_payment mobile_#_pymt ap_#_to call_ref_no 365_online
    rtp send_money p2p_payment popmoney periodical_payment fast_pymt_in olb_xfer net_# transfer_credit s_o fpo fpi npp sct_withdrawal inter_bank_credit self_service_transfer requested_transfer wire_transfer`,
  person: 'zelle zel quickpay td_zelle chase_quickpay',
  any: `payment payments pmt pmt_web pymt pymnt pmnt debit withdrawal wdl deposit payroll_deposit refund return reversal recurring recur eft dda
    interac transaction pending adjustment paid_to banking m_banking netbank commbank_app intl funds_transfer
    credit_# share_withdrawal direct_payment claim_adj business_to_business initial_payment first_payment`,
  before: `ib funds online internet mobile electronic external ext automatic auto descriptive iat web www digital card check
    checking cheque credit pin non sig signature retail merchant terminal fast bank instant real time regular third
    party made via scheduled money now utility telephone hydro water account accounts int deb
    chk m_c misc other memo force_pay nyce interlink pinless pinned prepaid
    domestic email send home branch authorized with at rtrn vi line db cr`,
  after: `out in_from merchandisereturn sent send received receive recd recvd ad_recvd autodeposit request_fulfilled fulfill cancel cancelled authorized_on
    authorised_on authorized deb w_d wd df merchandise with_pin pin rtrn hold aut ap international o_seas receipt ref
    rcvd w_o_pin l_340 time_# time_#_pm time_#_am standard_pmt paid_from correction authorization_expired money via_internet issued_by db cr of_# date pmt_# visa_check`,
  links: 'to from by at',
};

const GERMAN: BankWords = {
  card: `kartenzahlung kartenumsatz kartenverfugung kartenverfuegung karteneinsatz debitkartenumsatz kaufumsatz girocard dig_karte
    debitk debitkarte debitkartenzahlung kartentransaktion kartenlastschrift kartenbelastung kreditkartenumsatz visa_umsatz
    bargeldlose_zahlung lastschrift_aus_kartenzahlung bezahlung_karte abrechnung_karte ec_# elv_# einkauf_vom einkauf_#`,
  bill: `lastschrift basislastschrift folgelastschrift erstlastschrift einmallastschrift lastschrifteinzug
    lastschr basislastschr firmenlastschrift wiederholungslastschrift sonstiger_einzug
    lastschriftverfahren lastschrifteinlosung einzugsermachtigung einzugsermaechtigung`,
  transfer: `uberweisung ueberweisung echtzeituberweisung echtzeitueberweisung terminuberweisung dauerauftrag gutschrift
    gutschr moneybeam terminueberweisung uberweisungsgutschrift banking_auftrag ueberweisungsgutschrift
    uberweisungsgutschr uberweisungs_gutschrift uberweisungsauftrag ueberweisungsauftrag uberweisg einzeluberweisung
    sofortuberweisung dauerauftragsbelast dauerauftragsgutschr dauerauftragsgutschrift zahlungseingang echtzeitgutschrift
    ubertrag_uberweisung uebertrag_ueberweisung`,
  any: `sepa buchungstext abbuchung belastung zahlung svwz danke_ihr danke_ihre filiale es_bedankt_sich danke_sagt_ihr
    vielen_dank_ihr vielen_dank_ihre vielen_dank_sagt gute_fahrt_mit gute_fahrt_wunscht notprovided reference_e_2_e_ref`,
  before: 'basis folge erst echtzeit e onlinebanking aus euro',
  after: 'vom der onlinebanking nr_# umrechnungskurs einzug abrechnung eingang ausgang',
  links: 'an von bei',
};

const POLISH: BankWords = {
  card: `zakup platnosc platnosci transakcja transakcji blik dop tr_kart przy_uzyciu_karty fiz_uzycie_karty platba_kartou nakup
    fiz_uzycia_karty operacja_karta operacja_kartowa blokada_kartowa`,
  bill: 'polecenie_zaplaty',
  transfer: 'przelew zlecenie_stale blik_p2p przelew_na_telefon przelew_blik',
  any: `zwrot mtransfer obciazenie uznanie phu puh fpuh pphu fhu fhup pph fph fuh zph zphu fphu p_h_u p_p_h_u f_h_u p_p_h
    f_p_h_u f_u_h p_u_h firma_handlowa firma_handlowo_uslugowa przedsiebiorstwo_handlowe przedsiebiorstwo_handlowo_uslugowe`,
  before: 'sel plat mc bez realizacja',
  after: `karta karty debetowa platnicza kredytowa w_kraju za_granica e_commerce web kod_mobilny zewnetrzny wewnetrzny
    wychodzacy przychodzacy krajowy natychmiastowy ekspresowy internetowy elixir na_rachunek z_rachunku towaru srodkow wlasny w_internecie do_innego_banku mobile nr_karty
    nr_transakcji ref nfc w_terminalu internet internetowa zblizeniowa bezgotowkowa telefonem zew wew przych wych express
    zagraniczny przychodzace wychodzace`,
  links: 'do od dla',
};

const PORTUGUESE: BankWords = {
  card: `compra compras rshop rscss rsccs elcss visa_electron debito_de_cartao cartao_de_debito comp_master
    comp_maestro comp_visa comp_elo cp_elo cp_maestro cp_visa cartao_da_conta`,
  bill: `boleto sisdeb mobilepag pag_tit debito_aut debito_automatico deb_aut deb_autor debito_em_conta debito_convenios
    pagamento_de_conta pagamento_de_contas pagamento_de_convenio pagamento_de_telefone deb_conv deb_tit debito_autorizado
    deb_autorizado cobranca fatura_de_gas conta_de_luz conta_de_agua conta_de_gas conta_de_telefone`,
  transfer:
    'pix transferencia transfe transf ted_# mb_way cred_tev cred_ted envio_tev envio_ted pix_sicredi ordem_bancaria',
  person: 'pessoa_fisica',
  any: 'pagamento pagto pgto pagamentos_de recebimento liquidacao estorno reembolso devolucao debito sispag',
  before:
    'envio com no pelo int pag de qr em via cartao telefone celular conta dev cred codigo qr_code saida entrada da',
  after: `enviado enviada recebido recebida efetuado efetuada realizada agendado automatico qrs qrcode qr_code din est
    dinamico estatico no_credito energia_eletrica de_proventos de_convenio com_cartao no_cartao cartao cartao_credito cart elo vista a_vista deb mc master nacionais nacional internacional
    brasil via_nupay des rem remet cp eletron elet eletr dispon disponiv outra_inst dif_tit outros_bancos tit titulo
    de_titulo conta_luz conta_agua conta_gas conta_telefone telefone_celular em_canais_internet
    emit receb electro int fav contas_dif_titularidade dif_titularidade agendamento agendada periodico devolvido devolvida emitido emitida autoriz eletronico eletronica disponivel on_line internet
    via_open_banking via_open_finance saldo_compartilhado diferente_titularidade outra_if cip str compe efetivado csal_p_ccor
    de_assinatura de_parcela chave qr_cod autorizada aprovada de_servicos em_conta tit_banco tit_banc`,
  links: 'de para em',
};

const FRENCH: BankWords = {
  card: 'achat cb psc carte_# facture_carte paiement_par_carte paiement_carte avoir_#',
  bill: 'prlv prelevement paiement_facture retrait_direct',
  transfer: 'vir virement virt wero depot_direct',
  any: 'paiement evi sarl eurl snc s_a_r_l',
  before: 'tdf recu via',
  after: 'du inst instantane recu emis permanent web en_votre_faveur europeen acc accesd accesd_internet',
  links: 'de a vers pour',
};

const SPANISH: BankWords = {
  card: 'compra pago_movil pago_con_tarjeta transaccion_contactless',
  bill: 'recibo adeudo domiciliacion',
  transfer: 'transferencia bizum',
  any: 'pago devolucion',
  before: 'cargo envio abono con',
  after:
    'tarj tarjeta con_tarjeta internet a_su_cargo enviada enviado recibida recibido emitida inmediata luz agua',
  links: 'en de a a_favor_de',
};

const ITALIAN: BankWords = {
  card: 'pagobancomat acquisto operazione',
  bill: 'addebito sdd',
  transfer: 'bonifico',
  any: 'pagamento disposizione_di_pagamento',
  before: 'tramite del carta di',
  after:
    'diretto istantaneo instantaneo in_uscita in_entrata effettuato disposto con_carta core a_vostro_favore',
  links: 'da a',
};

const DUTCH: BankWords = {
  card: 'betaalpas betaalautomaat bea_nr',
  bill: 'incasso ideal_#',
  transfer: 'overboeking overschrijving',
  any: 'betaling sepa',
  before: 'bea',
  after: 'algemeen doorlopend eenmalig ideal nr',
  links: 'aan naar',
};

const NORDIC: BankWords = {
  card: 'kortkop kortkjop varekjop aterkop bankaxept kontaktlos dankort dk_nota nota_# vdk korttiosto',
  bill: 'autogiro avtalegiro efaktura betalingsservice',
  transfer: 'swish vipps mobilepay',
  any: 'betalning betaling inbetalning nettgiro nettbank reservation giro_#',
  before: 'bs',
  after: 'vare bg pg nota kob skickad mottagen',
  links: 'til till fra fran',
};

export const BANK_WORDS = [ENGLISH, GERMAN, POLISH, PORTUGUESE, FRENCH, SPANISH, ITALIAN, DUTCH, NORDIC];

/** Codes and labels that only ever come after a name. */
export const CLOSING_WORDS = `ppd ccd eref mref web_id ref reference with_reference conf confirmation receipt cd bpy msp
  ddr bcc clp cpm sto bgc null on_line iat_paypal value_date date_# card_no card_used trace_# seq_# digital_account_number amount_in vrate card_ending_in ending_in qps credit_to_account to_payid
  from_commbank commbank via_mobile via_online sagt_danke iban datum kurs kundennr kd_nr end_to_end mandatsref eref
  betalingskenm concepto motif ech_# fact_# google_# parcela data_transakcji nr_karty via_mollie via_adyen via_stripe via_multisafepay
  by_buckaroo by_adyen by_mollie`;
