import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, ListRow } from '../../../components';
import { useToday } from '../../../i18n';
import type { CalendarDate } from '../../../text';
import { joinDetails } from '../../farm';
import { useHealthText } from '../useHealthText';
import { getVaccinationStatus } from '../vaccinations/rules';

interface DoseRowProps {
  title: string;
  dueDate: CalendarDate;
  headCount?: number;
  onPress?: () => void;
  onComplete?: () => void;
}

/** A vaccination that has not been given yet. */
export function DoseRow(props: DoseRowProps): ReactNode {
  const { title, dueDate, headCount = 1, onPress, onComplete } = props;
  const { t } = useTranslation('health');
  const { getDueText, getHeadCount } = useHealthText();
  const isOverdue = getVaccinationStatus({ dueDate }, useToday()) === 'overdue';

  return (
    <ListRow
      icon="needle"
      tone={isOverdue ? 'danger' : 'primary'}
      title={title}
      subtitle={joinDetails([getDueText(dueDate), getHeadCount(headCount)])}
      subtitleTone={isOverdue ? 'danger' : undefined}
      onPress={onPress}
      action={
        onComplete && (
          <Checkbox
            isLabelHidden
            isChecked={false}
            label={t('vaccination.markDoneLabel', { title })}
            onChange={onComplete}
          />
        )
      }
    />
  );
}
