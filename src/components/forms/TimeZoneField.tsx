import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchZones } from '~/client/events/zone-search';
import { deviceZone, zoneLabel } from '~/client/format/time-zones';
import { presentZoneName } from '~/protocol/time-zones';
import type { InputProps } from '~/src/types/forms';
import { PickerField } from './PickerField';
import { SearchDialog } from './SearchDialog';

export function TimeZoneField({ value, onChange, ...field }: InputProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const pick = (zone: string): void => {
    setOpen(false);
    onChange(zone);
  };
  return (
    <>
      <PickerField {...field} shown={zoneLabel(value)} onOpen={() => setOpen(true)} />
      {open && (
        <SearchDialog
          title={field.label}
          searchLabel={t('eventForm.findZone')}
          value={presentZoneName(value)}
          search={(query) => searchZones(query, [value, deviceZone()])}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
