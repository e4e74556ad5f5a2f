import { test as setup } from '@playwright/test';
import { exportDevWeb } from '../../scripts/exportApp';

setup.setTimeout(900_000);
setup('export the dev entry for the web', exportDevWeb);
