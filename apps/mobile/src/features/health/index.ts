export { getWithdrawalEndDate, type WithdrawalPeriod } from '../../database';
export { type AnimalDose, recordTreatments, type Treatment } from './records/writes';
export { type NewVaccination, scheduleVaccinations, type Undo } from './vaccinations/writes';
export { listRunningWithdrawals } from './withdrawal/queries';
export {
  getApplicableProducts,
  type Product,
  type Restriction,
  type Withdrawal,
} from './withdrawal/rules';
