import { skipToken, useQuery } from '@tanstack/react-query';
import { checkDoses, type EditableItem } from '@yaylov/api-client';
import { formatNumber } from '@yaylov/common/text';
import { Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, ErrorNotice, Notice } from '../../../components';
import { getDosages, isEqual, pairDosages } from '../content/changes';
import { type Content, listNames } from '../content/kinds';
import { listIncompleteLanguages } from '../content/translations';
import { formatFigure } from '../labels';
import { ChangeTable } from './ChangeTable';
import { WorkedDose } from './WorkedDose';

const EXPECTED_DOSE_FRACTION_DIGITS = 5;

interface PublishDialogProps {
  item: EditableItem;
  content: Content;
  isPending: boolean;
  error: Error | null;
  onPublish: () => void;
  onClose: () => void;
}

/** What does not block publishing, but should be a conscious choice. */
function useWarnings({ publishedContent }: EditableItem, content: Content): string[] {
  const { t } = useTranslation();
  const isReviewStale =
    content.reviewedBy === publishedContent?.reviewedBy && !isEqual(content, publishedContent);
  const isDoseUnchecked =
    'dosages' in content &&
    content.dosages.some(
      ({ dosePerKgMl, doseMgPerKg }) =>
        dosePerKgMl !== null && (doseMgPerKg === null || content.strengthMgPerMl === null),
    );
  return [
    ...listIncompleteLanguages(content).map((suffix) => t(`publish.incomplete${suffix}`)),
    content.reviewedBy === null
      ? t('publish.notReviewed')
      : isReviewStale && t('publish.staleReview', { name: content.reviewedBy }),
    isDoseUnchecked && t('publish.uncheckedDose'),
  ].filter((warning) => warning !== false);
}

export function PublishDialog({
  item,
  content,
  isPending,
  error,
  onPublish,
  onClose,
}: PublishDialogProps): ReactNode {
  const { t, i18n } = useTranslation();
  const warnings = useWarnings(item, content);
  const doseCheck = useQuery({
    queryKey: ['doseCheck', content],
    queryFn:
      'dosages' in content ? async () => (await checkDoses({ body: content })).data : skipToken,
  });
  const mismatches = doseCheck.data?.mismatches ?? [];
  const dosagePairs = pairDosages(getDosages(item.publishedContent), getDosages(content));

  const refusal = mismatches.length > 0 && (
    <Notice tone="danger" title={t('publish.refusedTitle')}>
      {mismatches.map(({ dosageIndex, dosePerKgMl, expectedPerKgMl }, index) => (
        <p key={index}>
          {t('publish.mismatch', {
            number: dosageIndex + 1,
            actual: formatFigure(dosePerKgMl),
            expected: formatNumber(expectedPerKgMl, EXPECTED_DOSE_FRACTION_DIGITS),
          })}
        </p>
      ))}
    </Notice>
  );
  const footer = (
    <>
      <Button onClick={onClose}>{t('editor.keepEditing')}</Button>
      <Button
        variant="primary"
        icon={Send}
        disabled={mismatches.length > 0}
        isPending={isPending || doseCheck.isLoading}
        onClick={onPublish}
      >
        {t('publish.confirm')}
      </Button>
    </>
  );

  return (
    <Dialog
      isWide
      title={t('publish.title')}
      subtitle={listNames(content, i18n.language)[0]}
      notice={refusal || (error && <ErrorNotice error={error} />)}
      footer={footer}
      onClose={onClose}
    >
      {dosagePairs.length > 0 && (
        <section className="grid gap-2">
          <h3 className="font-bold">{t('publish.workedDose')}</h3>
          {dosagePairs.map(
            ({ before, after }, index) =>
              after && <WorkedDose key={index} dosage={after} previousDosage={before} />,
          )}
        </section>
      )}
      <section className="grid gap-2">
        <h3 className="font-bold">{t('publish.changes')}</h3>
        <ChangeTable before={item.publishedContent} after={content} />
      </section>
      {warnings.length > 0 && (
        <Notice tone="warning">
          {warnings.map((warning) => (
            <p key={warning}>{warning}</p>
          ))}
        </Notice>
      )}
    </Dialog>
  );
}
