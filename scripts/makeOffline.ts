import { join } from 'node:path';
import { addServiceWorker } from './serviceWorker';

void addServiceWorker(join(__dirname, '../dist'));
