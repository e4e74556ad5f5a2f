import { BackupScreen } from '../../screens/transfer/BackupScreen';
import { ImportRidesScreen } from '../../screens/transfer/ImportRidesScreen';

export const TRANSFER_ROUTES = {
  ImportRides: ImportRidesScreen,
  Backup: BackupScreen,
};
