import { test as setup } from '@playwright/test';
import { buildApp } from '../../scripts/buildApp';

setup.setTimeout(900_000);
setup('export the production entry for the web', () => buildApp('web'));
