/** `npm run icons`: draws every icon and both splash screens from the app's mark and colours. */
import { drawAndroid } from './icons/android';
import { drawIos } from './icons/ios';

Promise.all([drawAndroid(), drawIos()]).then(() => console.log('Icons and splash screens drawn'));
