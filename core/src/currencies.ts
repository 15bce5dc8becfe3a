/** The currencies in use, from ISO 4217. Hermes cannot list them. */
const CODES =
  'AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN ' +
  'BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS ' +
  'GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW ' +
  'KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD ' +
  'NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD ' +
  'SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES ' +
  'VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG';

export const CURRENCIES = CODES.split(' ');

/** The currencies that ISO 4217 gives no minor unit. */
const WHOLE_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';

/** A shared sign means the currency in hand if that is listed, and otherwise the first. */
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD BRL UYU',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    S$: 'SGD',
    R$: 'BRL',
    '€': 'EUR',
    '£': 'GBP EGP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD',
    RMB: 'CNY',
    NIS: 'ILS',
    '₹': 'INR',
    RS: 'INR PKR LKR NPR',
    '₩': 'KRW',
    '₫': 'VND',
    Đ: 'VND',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₪': 'ILS',
    '₱': 'PHP',
    '₦': 'NGN',
    '฿': 'THB',
    KR: 'SEK NOK DKK ISK',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    FR: 'CHF',
    RP: 'IDR',
    RM: 'MYR',
    R: 'ZAR',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

export const hasMinorUnit = (currency: string): boolean => !WHOLE_CURRENCIES.includes(currency);

/** What a sign or code in capitals can mean, the likeliest first. "ISH" means nothing. */
export const currenciesCalled = (sign: string): string[] =>
  CURRENCIES_BY_SIGN.get(sign) ?? CURRENCIES.filter(code => code === sign);
