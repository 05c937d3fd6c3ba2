import { useTranslation } from 'react-i18next';

const MAX_NAMED_COUNT = 5;

/** Returns a function that joins the first few `names` and counts the rest. */
export function useShortList(): (names: readonly string[]) => string {
  const { t } = useTranslation('bulkActions');
  return (names) => {
    const text = names.slice(0, MAX_NAMED_COUNT).join(', ');
    const hiddenCount = names.length - MAX_NAMED_COUNT;
    return hiddenCount > 0 ? t('andMore', { names: text, number: hiddenCount }) : text;
  };
}
