import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { phoneServices } from './src/phone/phoneServices';

function PhoneApp() {
  return <App services={phoneServices} />;
}

registerRootComponent(PhoneApp);
