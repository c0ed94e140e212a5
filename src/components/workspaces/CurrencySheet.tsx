import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../domain/currencies';
import { getLocale } from '../../i18n';
import { capitalize } from '../../i18n/format';
import { OptionSheet } from '../ui';

/** `EUR · Euros`. Hermes has no `Intl.DisplayNames`, so the name comes from a formatted amount. */
export function describeCurrency(currency: string): string {
  const format = new Intl.NumberFormat(getLocale(), {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  });
  return `${currency} · ${capitalize(format.format(2).replace('2', '').trim())}`;
}

interface CurrencySheetProps {
  currency: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ currency, onSelect, onClose }: CurrencySheetProps) {
  const { t } = useTranslation();
  const options = [...new Set([currency, ...CURRENCIES])].map(value => ({
    value,
    label: describeCurrency(value),
  }));
  return (
    <OptionSheet
      title={t('workspaces.currency')}
      options={options}
      selectedValues={[currency]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
