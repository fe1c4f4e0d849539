import { version } from '../../../package.json';
import { useDisplay } from '../../hooks/useDisplay';
import { Card } from '../common/Card';
import { ChalkText } from '../common/ChalkText';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenScroll } from '../layout/ScreenScroll';
import { Wordmark } from '../profiles/Wordmark';

export function AboutScreen() {
  const { translate } = useDisplay();
  return (
    <Screen>
      <ScreenHeader
        title={translate('about.title')}
        subtitle={translate('about.version', { version })}
      />
      <ScreenScroll>
        <Wordmark />
        <Card title={translate('about.privacyTitle')}>
          <ChalkText size={15}>{translate('about.privacy')}</ChalkText>
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
