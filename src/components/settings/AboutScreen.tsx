import { version } from '../../../app.json';
import { fonts, software } from '../../../assets/licenses.json';
import { useDisplay } from '../../hooks/useDisplay';
import { Card } from '../common/Card';
import { ChalkText } from '../common/ChalkText';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenScroll } from '../layout/ScreenScroll';
import { Wordmark } from '../profiles/Wordmark';
import { LicenseRow } from './LicenseRow';

const LICENSE_SECTIONS = [
  { titleKey: 'about.fontLicenses', notices: fonts },
  { titleKey: 'about.softwareLicenses', notices: software },
] as const;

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
        {LICENSE_SECTIONS.map(({ titleKey, notices }) => (
          <Card key={titleKey} title={translate(titleKey)}>
            {notices.map(notice => (
              <LicenseRow key={notice.names[0]} notice={notice} />
            ))}
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
