import { DisposalFormScreen } from './DisposalFormScreen';

export { DisposalCard } from './DisposalCard';
export { useWithdrawalWarning } from './useWithdrawalWarning';

export const disposalScreens = { DisposalForm: DisposalFormScreen };
