import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateInput, ListCard, ListRow, Sheet } from '../../../components';
import type { Breeding } from '../../../database';
import { useToday } from '../../../i18n';
import { useQuickWrite } from '../../health';
import { CHECK_RESULTS, type CheckResult, getCheckFields } from '../rules';
import { updateBreeding } from '../writes';
import { STATUS_APPEARANCES } from './statusAppearances';

interface PregnancyCheckSheetProps {
  breeding: Breeding;
  isOpen: boolean;
  onClose: () => void;
}

function CheckResults({ breeding, onClose }: Omit<PregnancyCheckSheetProps, 'isOpen'>) {
  const { t } = useTranslation('breeding');
  const today = useToday();
  const write = useQuickWrite();
  const [checkedOn, setCheckedOn] = useState(today);

  function recordCheck(result: CheckResult) {
    onClose();
    void write(t('check.saved'), (writer) =>
      updateBreeding(writer, breeding, getCheckFields(result, checkedOn)),
    );
  }

  return (
    <>
      <DateInput
        label={t('check.date')}
        value={checkedOn}
        minDate={breeding.bredOn}
        maxDate={today}
        onChange={(date) => setCheckedOn(date ?? today)}
      />
      <ListCard>
        {CHECK_RESULTS.map((result) => (
          <ListRow
            key={result}
            {...STATUS_APPEARANCES[result]}
            title={t(`status.${result}`)}
            trailing={null}
            onPress={() => recordCheck(result)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Pressing a result records it, on today's date unless the user chose another. */
export function PregnancyCheckSheet({ isOpen, ...props }: PregnancyCheckSheetProps): ReactNode {
  const { t } = useTranslation('breeding');
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={t('check.question')}>
      <CheckResults {...props} />
    </Sheet>
  );
}
