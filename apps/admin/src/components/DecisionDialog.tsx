import { useMutation, useQueryClient } from '@tanstack/react-query';
import { zReasonRequest } from '@yaylov/api-client/zod';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catalogue } from '../i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { ErrorNotice } from './StateMessage';
import { useToast } from './Toast';

const MAX_REASON_LENGTH = zReasonRequest.shape.reason.maxLength ?? undefined;

export interface Decision {
  /** Selects its label, consequence and confirmation in the catalogue. */
  name: keyof Catalogue['decisions'];
  isDestructive?: boolean;
  /** Who reads the reason, which is then required. */
  reasonAudience?: keyof Catalogue['reason']['hints'];
  submit: (reason: string) => Promise<unknown>;
}

interface DecisionDialogProps {
  title: string;
  subtitle?: string;
  decisions: Decision[];
  /** Shows the facts beside the decisions instead of above them. */
  isWide?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

function revealElement(element: HTMLElement | null): void {
  element?.parentElement?.scrollIntoView({ block: 'nearest' });
}

/** Shows the facts, takes one of `decisions`, submits it and refreshes every list. */
export function DecisionDialog({
  title,
  subtitle,
  decisions,
  isWide = false,
  onClose,
  children,
}: DecisionDialogProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const [chosenName, setChosenName] = useState<Decision['name']>();
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isChoice = decisions.length > 1;
  const decision = isChoice ? decisions.find(({ name }) => name === chosenName) : decisions[0];
  const isReasonMissing = decision?.reasonAudience !== undefined && reason.trim() === '';

  const mutation = useMutation({
    mutationFn: ({ submit }: Decision) => submit(reason.trim()),
    onSuccess: (_, { name }) => {
      showToast(t(`decisions.${name}.done`));
      onClose();
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });

  function submitDecision(): void {
    setHasSubmitted(true);
    if (decision && !isReasonMissing) mutation.mutate(decision);
  }

  const footer = decisions.length > 0 && (
    <>
      <Button onClick={onClose}>{t('actions.cancel')}</Button>
      <Button
        variant={decision?.isDestructive ? 'danger' : 'primary'}
        disabled={!decision}
        isPending={mutation.isPending}
        onClick={submitDecision}
      >
        {decision ? t(`decisions.${decision.name}.label`) : t('actions.chooseDecision')}
      </Button>
    </>
  );

  return (
    <Dialog
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      isWide={isWide}
      footer={footer}
      isEscapeIgnored={reason !== ''}
      notice={mutation.error && <ErrorNotice error={mutation.error} />}
    >
      <div className={`grid items-start gap-5 *:empty:hidden ${isWide ? 'md:grid-cols-2' : ''}`}>
        <div className="grid gap-5">{children}</div>
        <div className="grid gap-5 *:scroll-mb-6">
          {isChoice && (
            <div role="radiogroup" aria-label={t('actions.chooseDecision')} className="grid gap-2">
              {decisions.map(({ name }) => (
                <label
                  key={name}
                  className="flex cursor-pointer gap-3 rounded-xl border border-border px-4 py-3 hover:bg-subtle has-checked:border-primary has-checked:bg-primary-tint"
                >
                  <input
                    type="radio"
                    name="decision"
                    checked={name === chosenName}
                    onChange={() => setChosenName(name)}
                    className="mt-0.5 size-4 shrink-0 accent-primary"
                  />
                  <span>
                    <span className="block font-semibold">{t(`decisions.${name}.label`)}</span>
                    <span className="text-[13px] text-muted">
                      {t(`decisions.${name}.consequence`)}
                    </span>
                  </span>
                </label>
              ))}
            </div>
          )}
          {!isChoice && decision && (
            <p className="text-body">{t(`decisions.${decision.name}.consequence`)}</p>
          )}
          {decision?.reasonAudience && (
            <Field
              label={t('reason.label')}
              hint={t(`reason.hints.${decision.reasonAudience}`)}
              error={hasSubmitted && isReasonMissing ? t('validation.required') : undefined}
            >
              {(controlProps) => (
                <textarea
                  {...controlProps}
                  ref={revealElement}
                  rows={2}
                  maxLength={MAX_REASON_LENGTH}
                  value={reason}
                  onChange={(event) => setReason(event.target.value)}
                  className="control"
                />
              )}
            </Field>
          )}
        </div>
      </div>{' '}
    </Dialog>
  );
}
