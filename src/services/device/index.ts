import type { Services } from '..';
import { billing } from './billing';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { files } from './files';
import { reminders } from './reminders';
import { hideSplash } from './splash';
import { storage } from './storage';

export { registerReminderEvents } from './reminders';

export const deviceServices: Services = { storage, clock, billing, reminders, files, clipboard, hideSplash };
