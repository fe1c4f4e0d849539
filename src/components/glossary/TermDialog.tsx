import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Term } from '../../glossary/glossary';
import { useDisplay } from '../../hooks/useDisplay';
import { useSpeech } from '../../hooks/useSpeech';
import { getOtherLanguage } from '../../i18n/translate';
import { Button } from '../common/Button';
import { ChalkText } from '../common/ChalkText';
import { Dialog } from '../common/Dialog';
import { RoundButton } from '../common/RoundButton';

interface TermDialogProps {
  term: Term;
  isMeaningWithheld: boolean;
  onClose: () => void;
}

export function TermDialog({
  term,
  isMeaningWithheld,
  onClose,
}: TermDialogProps) {
  const { language, translate } = useDisplay();
  const { speakNow, queueSpeech } = useSpeech();
  const otherLanguage = getOtherLanguage(language);

  function speakTerm() {
    speakNow(term[language]);
    queueSpeech(term[otherLanguage], { language: otherLanguage });
  }
  const speakOnOpening = useEffectEvent(speakTerm);
  useEffect(() => speakOnOpening(), [term]);

  return (
    <Dialog title={term.en} onClose={onClose}>
      <View style={styles.names}>
        <ChalkText size={30} color="yellow" isCentered>
          {term.zh}
        </ChalkText>
        <ChalkText color="sky" isCentered>
          {term.pinyin}
        </ChalkText>
        <RoundButton
          isBare
          icon="volume-high"
          color="yellow"
          label={translate('common.listen', { text: term[language] })}
          onPress={speakTerm}
        />
      </View>
      {isMeaningWithheld ? (
        <ChalkText size={14} color="dim" isCentered>
          {translate('glossary.later')}
        </ChalkText>
      ) : (
        <>
          <ChalkText isCentered>{term.meaning[language]}</ChalkText>
          <ChalkText size={14} color="dim" isCentered>
            {term.meaning[otherLanguage]}
          </ChalkText>
        </>
      )}
      <Button variant="main" label={translate('common.ok')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  names: { alignItems: 'center' },
});
