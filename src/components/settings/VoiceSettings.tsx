import { useState } from 'react';
import { Platform } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { useIsVoiceMissing } from '../../hooks/useIsVoiceMissing';
import { useLearner, useUpdateLearner } from '../../hooks/useLearner';
import { useRuntime } from '../../hooks/useRuntime';
import { SPEECH_RATES } from '../../voice/Speaker';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChalkText } from '../common/ChalkText';
import { OptionGroup } from '../common/OptionGroup';
import { SwitchRow } from '../common/SwitchRow';

const RATE_OPTIONS = SPEECH_RATES.map(rate => ({
  value: rate,
  label: `${rate}×`,
}));

export function VoiceSettings() {
  const { language, translate } = useDisplay();
  const { voiceOn, speechRate } = useLearner();
  const updateLearner = useUpdateLearner();
  const { voiceQueue } = useRuntime();
  const isVoiceMissing = useIsVoiceMissing(language);
  const [wasTested, setTested] = useState(false);

  /** Uses the queue directly, so that the test works while reading aloud is off. */
  function testVoice() {
    setTested(true);
    voiceQueue.flush();
    voiceQueue.enqueue({
      text: translate('settings.voiceSample'),
      language,
      rate: speechRate,
    });
  }

  return (
    <Card title={translate('settings.voice')}>
      <SwitchRow
        label={translate('settings.readAloud')}
        isOn={voiceOn}
        onChange={isOn => updateLearner({ voiceOn: isOn })}
      />
      <ChalkText>{translate('settings.speechRate')}</ChalkText>
      <OptionGroup
        label={translate('settings.speechRate')}
        options={RATE_OPTIONS}
        selectedValue={speechRate}
        onSelect={rate => updateLearner({ speechRate: rate })}
      />
      <Button
        icon="volume-high"
        label={translate('settings.testVoice')}
        onPress={testVoice}
      />
      {wasTested && (
        <ChalkText size={14} color="dim" isCentered>
          {translate('settings.voiceSample')}
        </ChalkText>
      )}
      {isVoiceMissing && (
        <>
          <ChalkText size={14} color="coral">
            {translate('settings.voiceMissing')}
          </ChalkText>
          <ChalkText size={13} color="dim">
            {translate(
              Platform.OS === 'ios'
                ? 'settings.voiceHelpIos'
                : 'settings.voiceHelpAndroid',
            )}
          </ChalkText>
        </>
      )}
    </Card>
  );
}
