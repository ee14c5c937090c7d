import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App.jsx';
import { createPhoneDevice } from './src/phone/index.js';
import { createRadio } from './src/radio/index.js';

// Outside React: Android unmounts the screens while a call goes on.
const radio = createRadio(createPhoneDevice(), {
  comingSoon: process.env.EXPO_PUBLIC_COMING_SOON === '1'
});

const PhoneApp = () => createElement(App, { radio });

registerRootComponent(PhoneApp);
