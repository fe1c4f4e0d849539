import { useDisplay } from '../../hooks/useDisplay';
import { useSpeech } from '../../hooks/useSpeech';
import { speakLine } from '../../wording/speakLine';
import { RoundButton } from './RoundButton';

interface ListenButtonProps {
  text: string;
}

/** Reads a title to a learner who cannot read yet. */
export function ListenButton({ text }: ListenButtonProps) {
  const { language, translate } = useDisplay();
  const { speakNow } = useSpeech();
  return (
    <RoundButton
      isBare
      icon="volume-high"
      color="yellow"
      label={translate('common.listen', { text })}
      onPress={() => speakNow(speakLine(text.replace('～', '到'), language))}
    />
  );
}
