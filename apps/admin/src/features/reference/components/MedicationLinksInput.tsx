import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Field } from '../../../components';
import { useMedicationNames } from '../useMedicationNames';

export function MedicationLinksInput(): ReactNode {
  const { t } = useTranslation();
  const names = useMedicationNames();
  const { field, fieldState } = useController({ name: 'medicationIds' });
  const linkedIds = field.value as string[];
  return (
    <Field label={t('fields.medicationIds')} error={fieldState.error?.message}>
      {(controlProps) => (
        <div className="flex flex-wrap gap-2">
          {linkedIds.map((id) => (
            <span
              key={id}
              className="flex items-center rounded-lg bg-primary-tint pl-3 font-medium text-primary"
            >
              {names.get(id)}
              <Button
                variant="plain"
                icon={X}
                aria-label={t('editor.removeLink', { name: names.get(id) })}
                onClick={() => field.onChange(linkedIds.filter((otherId) => otherId !== id))}
              />
            </span>
          ))}
          <select
            {...controlProps}
            value=""
            onChange={(event) => field.onChange([...linkedIds, event.target.value])}
            className="control max-w-60"
          >
            <option value="" hidden>
              {t('editor.addLink')}
            </option>
            {[...names]
              .filter(([id]) => !linkedIds.includes(id))
              .map(([id, name]) => (
                <option key={id} value={id}>
                  {name}
                </option>
              ))}
          </select>
        </div>
      )}
    </Field>
  );
}
