import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import type { ScratchpadStore } from '../../stores/scratchpadStore';
import { ChalkText } from '../common/ChalkText';
import { RoundButton } from '../common/RoundButton';
import { ToolButton } from './ToolButton';

interface BoardToolbarProps {
  /** Replaces the tools once the question is answered correctly. */
  praise?: string;
  showsVoiceNote?: boolean;
  scratchpad: ScratchpadStore;
  isScratchpadOpen: boolean;
  onToggleScratchpad: () => void;
  onShowExample?: () => void;
  onReplay: () => void;
}

export function BoardToolbar({
  praise,
  showsVoiceNote,
  scratchpad,
  isScratchpadOpen,
  onToggleScratchpad,
  onShowExample,
  onReplay,
}: BoardToolbarProps) {
  const { translate } = useDisplay();
  const { undoStroke, wipeStrokes } = scratchpad.getState();
  return (
    <View style={styles.toolbar}>
      {praise === undefined ? (
        <View style={styles.tools}>
          {onShowExample && (
            <ToolButton
              icon="lightbulb-on-outline"
              label={translate('practice.example')}
              onPress={onShowExample}
            />
          )}
          {!isScratchpadOpen && (
            <ToolButton
              icon="draw"
              label={translate('scratchpad.open')}
              onPress={onToggleScratchpad}
            />
          )}
          {isScratchpadOpen && (
            <>
              <RoundButton
                icon="draw"
                color="lilac"
                label={translate('scratchpad.close')}
                onPress={onToggleScratchpad}
              />
              <RoundButton
                isBare
                icon="undo"
                color="lilac"
                label={translate('scratchpad.undo')}
                onPress={undoStroke}
              />
              <RoundButton
                isBare
                icon="eraser"
                color="lilac"
                label={translate('scratchpad.wipe')}
                onPress={wipeStrokes}
              />
            </>
          )}
          {showsVoiceNote && !isScratchpadOpen && (
            <ChalkText size={12} color="dim" style={styles.voiceNote}>
              {translate('practice.voiceUnavailable')}
            </ChalkText>
          )}
        </View>
      ) : (
        <ChalkText
          testID="praise"
          size={16}
          color="mint"
          isBold
          isCentered
          style={styles.praise}
        >
          {praise}
        </ChalkText>
      )}
      <RoundButton
        isBare
        icon="volume-high"
        color="yellow"
        label={translate('practice.replay')}
        onPress={onReplay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -6,
    zIndex: 1,
  },
  tools: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  voiceNote: { flex: 1, textAlign: 'right' },
  praise: { flex: 1, paddingLeft: 24 },
});
