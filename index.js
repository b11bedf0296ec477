/** The phone's entry point. Android also runs it with no screen, to report a reminder, so it starts nothing. */
import './global.css';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { deviceServices, registerReminderEvents } from './src/services/device';

function Root() {
  return <App services={deviceServices} />;
}

registerReminderEvents();
AppRegistry.registerComponent(name, () => Root);
