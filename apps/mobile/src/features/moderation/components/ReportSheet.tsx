import { useMutation } from '@tanstack/react-query';
import type { ReportReason, ReportTargetType } from '@yaylov/api-client';
import { createReportMutation } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  ChoiceField,
  Notice,
  Sheet,
  Text,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { fieldSchemas, getErrorMessage } from '../../../i18n';
import { createId } from '../../../sync';

const MAX_COMMENT_LENGTH = 500;
const LISTING_REASONS = ['fraud', 'misleading', 'prohibited', 'other'] as const;
const USER_REASONS = ['fraud', 'abuse', 'spam', 'other'] as const;

const reportSchema = z.object({
  reason: fieldSchemas.choice([...LISTING_REASONS, ...USER_REASONS]),
  comment: fieldSchemas.optionalText(MAX_COMMENT_LENGTH),
});

interface ReportSheetProps {
  target: { type: ReportTargetType; id: string };
  isOpen: boolean;
  onClose: () => void;
}

/** The form's state is outside the sheet, so that closing it by accident loses no text. */
export function ReportSheet({ target, isOpen, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const toast = useToast();
  const form = useZodForm(reportSchema, { reason: null, comment: '' });
  const reasons: readonly ReportReason[] = target.type === 'user' ? USER_REASONS : LISTING_REASONS;
  const report = useMutation({
    ...createReportMutation(),
    onSuccess: () => {
      onClose();
      form.reset();
      toast.show(t('report.sent'));
    },
  });
  const submitReport = form.handleSubmit(({ reason, comment }) => {
    const targetFields = { targetType: target.type, targetId: target.id };
    report.mutate({ body: { id: createId(), ...targetFields, reason, comment: comment ?? '' } });
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`report.title.${target.type}`)}>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('report.reason')}
        options={reasons.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="comment"
        label={t('report.comment')}
        multiline
        isOptional
      />
      <Text variant="caption">{t('report.note')}</Text>
      {report.isError && <Notice isAlert tone="danger" message={getErrorMessage(report.error)} />}
      <Button
        label={t('common:actions.send')}
        isLoading={report.isPending}
        onPress={() => void submitReport()}
      />
    </Sheet>
  );
}
