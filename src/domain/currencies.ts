/** ISO 4217 codes by the regions that use them, in the order that pickers show. */
const REGIONS_BY_CURRENCY: Record<string, string> = {
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
  USD: 'US EC PR SV',
  MXN: 'MX',
  GBP: 'GB',
  COP: 'CO',
  ARS: 'AR',
  CLP: 'CL',
  PEN: 'PE',
  AED: 'AE',
  AUD: 'AU',
  BOB: 'BO',
  BRL: 'BR',
  CAD: 'CA',
  CHF: 'CH',
  CNY: 'CN',
  CRC: 'CR',
  CUP: 'CU',
  CZK: 'CZ',
  DKK: 'DK',
  DOP: 'DO',
  GTQ: 'GT',
  HNL: 'HN',
  INR: 'IN',
  JPY: 'JP',
  KES: 'KE',
  MAD: 'MA',
  NGN: 'NG',
  NIO: 'NI',
  NOK: 'NO',
  NZD: 'NZ',
  PAB: 'PA',
  PHP: 'PH',
  PLN: 'PL',
  PYG: 'PY',
  RON: 'RO',
  SEK: 'SE',
  SGD: 'SG',
  UYU: 'UY',
  VES: 'VE',
  XAF: 'GQ',
  ZAR: 'ZA',
};

export const CURRENCIES = Object.keys(REGIONS_BY_CURRENCY);

/** Returns the currency of the region in the BCP 47 tag `locale`, or USD. */
export function getDefaultCurrency(locale: string): string {
  const region = locale.split('-').at(-1) ?? '';
  return (
    CURRENCIES.find(currency => REGIONS_BY_CURRENCY[currency]?.split(' ').includes(region)) ?? 'USD'
  );
}
