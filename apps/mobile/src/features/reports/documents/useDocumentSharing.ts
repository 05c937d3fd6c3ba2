import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useFormat, useLocale, useToday } from '../../../i18n';
import { useServices } from '../../../services';
import { useProfile } from '../../../session';
import { useStore } from '../../../sync';
import { type Animal, getAnimalTitle, joinDetails, useAnimalText } from '../../farm';
import { listRunningWithdrawals, useHealthText } from '../../health';
import type { Period } from '../period';
import { listAnimalEntries, listRegisterEntries } from './queries';
import { type PrintedDocument, renderDocument } from './renderDocument';
import { useEntryTables } from './useEntryTables';

/** File systems allow 255 bytes, and a letter takes up to three. */
const MAX_FILE_NAME_LENGTH = 80;

type DocumentContent = Omit<PrintedDocument, 'language' | 'appName' | 'footer'>;

interface DocumentSharing {
  shareHealthRecord: (animal: Animal) => void;
  shareTreatmentRegister: (period: Period) => void;
  isPreparing: boolean;
}

/** Keeps only letters and digits, because a tag may hold a slash. */
function getFileName({ title, subtitle }: DocumentContent): string {
  const words = `${title} ${subtitle}`.split(/[^\p{L}\p{N}]+/u).filter(Boolean);
  return `${words.join('-').slice(0, MAX_FILE_NAME_LENGTH)}.pdf`;
}

/** Builds the PDFs from the phone's records, in the user's language, and opens the share sheet. */
export function useDocumentSharing(): DocumentSharing {
  const { t } = useTranslation(['reports', 'farm', 'health', 'common']);
  const { documents } = useServices();
  const { db } = useStore();
  const { name: ownerName, region } = useProfile();
  const language = useLocale();
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const animalText = useAnimalText();
  const { getWithdrawalText } = useHealthText();
  const buildTables = useEntryTables();

  const ownerFacts: PrintedDocument['facts'] = [
    [t('facts.owner'), ownerName],
    [t('facts.region'), region && t(`common:regions.${region}`)],
  ];

  async function buildHealthRecord(animal: Animal): Promise<DocumentContent> {
    const { birthDate, disposedOn, weighedOn } = animal;
    const withdrawal = (await listRunningWithdrawals(db, today, [animal.id])).get(animal.id);
    const birthPrefix = animal.isBirthDateApproximate ? '≈' : '';
    return {
      title: t('healthRecord.title'),
      subtitle: getAnimalTitle(animal),
      facts: [
        [t('farm:fields.species'), animalText.getKind(animal)],
        [t('farm:fields.breed'), animal.breed],
        [t('farm:fields.birthDate'), birthDate && birthPrefix + format.numericDate(birthDate)],
        [
          t('farm:fields.weightKg'),
          joinDetails([animalText.getWeight(animal), weighedOn && format.numericDate(weighedOn)]),
        ],
        [
          t('farm:fields.status'),
          joinDetails([animalText.getStatus(animal), disposedOn && format.numericDate(disposedOn)]),
        ],
        ...ownerFacts,
      ],
      warning: withdrawal && {
        title: t('health:withdrawal.title'),
        message: getWithdrawalText(withdrawal),
      },
      tables: buildTables(await listAnimalEntries(db, animal.id), 'animal'),
    };
  }

  async function buildTreatmentRegister(period: Period): Promise<DocumentContent> {
    return {
      title: t('register.title'),
      subtitle: `${format.numericDate(period.startDate)} – ${format.numericDate(period.endDate)}`,
      facts: ownerFacts,
      tables: buildTables(await listRegisterEntries(db, period), 'farm'),
    };
  }

  const sharing = useMutation({
    networkMode: 'always',
    mutationFn: async (buildContent: () => Promise<DocumentContent>) => {
      const content = await buildContent();
      const footer = t('footer', { date: format.numericDate(today) });
      const html = renderDocument({ ...content, language, footer, appName: t('common:appName') });
      await documents.sharePdf(getFileName(content), html);
    },
    onError: () => toast.showErrorMessage(t('shareFailed')),
  });

  return {
    shareHealthRecord: (animal) => sharing.mutate(() => buildHealthRecord(animal)),
    shareTreatmentRegister: (period) => sharing.mutate(() => buildTreatmentRegister(period)),
    isPreparing: sharing.isPending,
  };
}
