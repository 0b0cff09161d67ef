import { expo as appConfig } from '../../../app.json';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function AboutScreen() {
  return (
    <Screen title="About">
      <ScrollBody>
        <Section title={`${appConfig.name} ${appConfig.version}`}>
          <Text>{appConfig.description}</Text>
          <Text>Intended for a mature audience.</Text>
        </Section>
        <Section title="Privacy">
          <Text>
            The app collects no data and shares none. It has no accounts and never uses the network.
          </Text>
          <Text>
            Players, games and photos stay on this phone until you share a backup, a sheet or an
            image yourself.
          </Text>
          <Text>
            On an iPhone or iPad they are also part of your own device backup. On Android they are
            left out of cloud backup, so make a backup in Settings.
          </Text>
          <Text>
            The spoken score uses the phone’s voice, which may be an online one. It is given scores,
            never names.
          </Text>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
