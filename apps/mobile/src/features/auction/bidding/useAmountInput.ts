import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fieldSchemas, useFormat } from '../../../i18n';
import { formatNumber, parseMoney } from '../../../text';

interface AmountInput {
  /** Null while the text is not a valid bid. */
  amountUzs: number | null;
  /** The typed number, valid or not. */
  typedUzs: number | null;
  inputProps: {
    inputMode: 'numeric';
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
  };
  /** Selects an amount that rises with the minimum, as typed text does not. */
  selectAmount: (amountUzs: number) => void;
  /** Returns `amountUzs`, and shows the error if it is null. */
  validate: () => number | null;
}

export function useAmountInput(minimumBidUzs: number, initialUzs = 0): AmountInput {
  const { t } = useTranslation('auction');
  const format = useFormat();
  const [entry, setEntry] = useState<string | number>(initialUzs);
  const [isErrorShown, setIsErrorShown] = useState(false);

  const text = typeof entry === 'string' ? entry : formatNumber(Math.max(entry, minimumBidUzs));
  const result = fieldSchemas
    .money()
    .refine((value) => value >= minimumBidUzs, {
      error: t('bid.tooLow', { minimum: format.money(minimumBidUzs) }),
    })
    .safeParse(text);
  const amountUzs = result.data ?? null;

  function changeEntry(nextEntry: string | number): void {
    setEntry(nextEntry);
    setIsErrorShown(false);
  }

  return {
    amountUzs,
    typedUzs: parseMoney(text),
    inputProps: {
      inputMode: 'numeric',
      value: text,
      error: isErrorShown ? result.error?.issues[0]?.message : undefined,
      onChangeText: changeEntry,
    },
    selectAmount: changeEntry,
    validate: () => {
      setIsErrorShown(true);
      return amountUzs;
    },
  };
}
