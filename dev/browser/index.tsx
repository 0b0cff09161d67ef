import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { App } from '../../src/App';
import { createBrowserServices } from './browserServices';
import { preventFlings } from './preventFlings';

const services = createBrowserServices(new URLSearchParams(location.search));
const isDesktop = matchMedia('(pointer: fine)').matches;

function BrowserApp() {
  return (
    <View style={styles.page}>
      <View role="main" style={[styles.app, isDesktop && styles.phoneColumn]}>
        <App services={services} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#050A07' },
  app: { flex: 1, width: '100%', overflow: 'hidden' },
  phoneColumn: { maxWidth: 430, maxHeight: 932 },
});

preventFlings();
registerRootComponent(BrowserApp);
