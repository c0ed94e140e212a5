import { useTranslation } from 'react-i18next';

import type { Orientation } from '../../domain/reports/templates';
import { SegmentedControl } from '../ui';

const ORIENTATIONS: Orientation[] = ['portrait', 'landscape'];

interface OrientationControlProps {
  orientation: Orientation;
  onChange: (orientation: Orientation) => void;
}

export function OrientationControl({ orientation, onChange }: OrientationControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('reports.orientation')}
      options={ORIENTATIONS.map(value => ({ value, label: t(`reports.orientations.${value}`) }))}
      value={orientation}
      onChange={onChange}
    />
  );
}
