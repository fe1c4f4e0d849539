import { useDeferredValue, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { TextField } from '../common/TextField';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const { translate } = useDisplay();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen>
        <ScreenHeader>
          <TextField
            autoFocus
            label={translate('search.title')}
            placeholder={translate('search.placeholder')}
            autoCapitalize="none"
            returnKeyType="search"
            onChangeText={setQuery}
            style={styles.field}
          />
        </ScreenHeader>
        <SearchResults query={deferredQuery} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  field: { flex: 1 },
});
