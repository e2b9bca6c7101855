import { COMMUNITY_RULES } from '@tidyround/core';
import Camera from 'lucide-react-native/icons/camera';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Trees from 'lucide-react-native/icons/trees';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Row } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { Explained } from '../components/onboarding/Explained';
import { Greeting } from '../components/onboarding/Greeting';
import { usePublicPages } from '../hooks/account/usePublicPages';
import { useSettings } from '../hooks/account/useSettings';

const RULE_ICONS = { places: Trees, photos: Camera, conduct: HeartHandshake };

export function WelcomeScreen() {
  const { change } = useSettings();
  const openPage = usePublicPages();
  const [declined, setDeclined] = useState(false);

  if (declined) {
    return (
      <Screen onBack={() => setDeclined(false)}>
        <Greeting title="Adults only" message="You must be 18 or older to use Tidyround.">
          <AppText centred>
            Thank you for wanting to help. Many local clean-ups welcome young people who come with
            an adult.
          </AppText>
        </Greeting>
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <AppText variant="secondary" centred>
            By continuing you accept the rules.
          </AppText>
          <Button label="I am 18 or older" onPress={() => change({ adult_confirmed: true })} />
          <Button label="I am under 18" variant="secondary" onPress={() => setDeclined(true)} />
        </>
      }
    >
      <Greeting
        title="Tidyround"
        message="Map the places where litter gathers, and follow each one from visit to visit."
      >
        <Card divided>
          {COMMUNITY_RULES.map(rule => (
            <Explained key={rule.topic} icon={RULE_ICONS[rule.topic]} {...rule} />
          ))}
        </Card>
        <Row wrap style={styles.links}>
          <Button
            variant="link"
            compact
            label="Community rules"
            onPress={() => openPage('rules')}
          />
          <Button variant="link" compact label="Privacy" onPress={() => openPage('privacy')} />
        </Row>
      </Greeting>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', marginVertical: -12 } });
