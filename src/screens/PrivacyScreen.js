import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { privacyPolicy } from '../i18n/privacyPolicy';
import { strings } from '../i18n/strings';

export function PrivacyScreen({ navigation }) {
  return (
    <Screen title={strings.settings.privacyPolicy} onBack={navigation.goBack}>
      {privacyPolicy.map(({ title, paragraphs }) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
