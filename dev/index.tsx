/** The browser's entry point. It hands stand-ins to the same App that index.js gives the device services. */
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { Panel } from './browser/Panel';
import { browserServices } from './browser/services';

const DESKTOP_WIDTH = 760;
const rootTag = document.getElementById('root') as HTMLElement;

async function runApp(): Promise<void> {
  const services = await browserServices();
  // In the console, `reminders.waiting` is the schedule and `reminders.tap('review')` taps one.
  Object.assign(window, { reminders: services.reminders });
  // As on a phone, tabs out of view are taken out of the drawing.
  enableScreens();
  performance.mark('app-start');
  AppRegistry.registerComponent('Akizakura', () => App);
  AppRegistry.runApplication('Akizakura', { rootTag, initialProps: { services } });
}

if (window === window.top && window.innerWidth >= DESKTOP_WIDTH) createRoot(rootTag).render(<Panel />);
else runApp().catch((error: Error) => rootTag.replaceChildren(error.message));
