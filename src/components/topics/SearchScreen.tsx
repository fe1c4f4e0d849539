import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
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
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
