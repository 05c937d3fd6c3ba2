import type { IconName } from '../../../components';
import type { HealthRecordType } from '../../../database';
import type { Tone } from '../../../theme';

export const RECORD_APPEARANCE: Record<HealthRecordType, { icon: IconName; tone: Tone }> = {
  illness: { icon: 'thermometer', tone: 'danger' },
  treatment: { icon: 'pill', tone: 'success' },
  vaccination: { icon: 'needle', tone: 'info' },
  checkup: { icon: 'stethoscope', tone: 'neutral' },
};
